import { Tabs } from "expo-router/js-tabs";
import Banknote from "lucide-react-native/icons/banknote";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { useUnreadCount } from "../api/notificationsApi";
import { useCurrentUser } from "../hooks/accounts/useCurrentUser";
import { createTabOptions } from "./createTabOptions";
import { useTabBarOptions } from "./useTabBarOptions";

export function TabsLayout() {
  const { t } = useTranslation(["common", "inbox"]);
  const { role } = useCurrentUser();
  const screenOptions = useTabBarOptions();
  const unreadCount = useUnreadCount();

  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t("inbox:tabWithUnread", { count: unreadCount })
  };

  return (
    <Tabs screenOptions={screenOptions}>
      <Tabs.Screen name="index" options={createTabOptions(t("tabs.events"), CalendarDays)} />
      <Tabs.Screen name="bookings" options={createTabOptions(t("tabs.bookings"), Ticket)} />
      <Tabs.Screen name="inbox" options={{ ...createTabOptions(t("tabs.inbox"), Bell), ...badgeOptions }} />
      <Tabs.Protected guard={role === "collaborator"}>
        <Tabs.Screen name="cash" options={createTabOptions(t("tabs.cash"), Banknote)} />
      </Tabs.Protected>
      <Tabs.Protected guard={role === "staff"}>
        <Tabs.Screen name="manage" options={createTabOptions(t("tabs.manage"), LayoutDashboard)} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={createTabOptions(t("tabs.profile"), CircleUserRound)} />
    </Tabs>
  );
}
