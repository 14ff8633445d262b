import { Tabs } from "expo-router/js-tabs";
import Bus from "lucide-react-native/icons/bus";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapIcon from "lucide-react-native/icons/map";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { formatCount } from "../components/ui/CountBadge";
import { useEventChats } from "../hooks/chat/useEventChats";
import { createTabOptions } from "./createTabOptions";
import { HubEventIdContext } from "./useHubEventId";
import { useTabBarOptions } from "./useTabBarOptions";

const tabs = [
  { name: "map", icon: MapIcon },
  { name: "programme", icon: CalendarDays },
  { name: "bus", icon: Bus },
  { name: "people", icon: Users },
  { name: "chat", icon: MessagesSquare }
] as const;

export function HubTabs({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["hub", "chat"]);
  const screenOptions = useTabBarOptions();
  const chats = useEventChats(eventId);

  const unreadCount = chats.event.unreadCount + chats.admin.unreadCount;
  const chatBadgeOptions = unreadCount > 0 && {
    tabBarBadge: formatCount(unreadCount),
    tabBarAccessibilityLabel: `${t("tabs.chat")}, ${t("chat:unread", { count: unreadCount })}`
  };

  // With the default `backBehavior`, the header's back button would return to the first tab.
  return (
    <HubEventIdContext value={eventId}>
      <Tabs backBehavior="none" screenOptions={screenOptions}>
        {tabs.map(({ name, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              ...createTabOptions(t(`tabs.${name}`), icon),
              ...(name === "chat" && chatBadgeOptions)
            }}
          />
        ))}
      </Tabs>
    </HubEventIdContext>
  );
}
