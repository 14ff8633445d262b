import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useListStaffChatSummariesQuery } from "../../api/chatApi";
import { useGetEventsQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { EventSections } from "./EventSections";
import { OrganiserTools } from "./OrganiserTools";

export function ManageScreen() {
  const { t } = useTranslation(["manage", "common", "payments"]);
  const eventsQuery = useGetEventsQuery({ scope: "all" });
  const chatSummariesQuery = useListStaffChatSummariesQuery();

  return (
    <Screen
      variant="tab"
      title={t("common:tabs.manage")}
      onRefresh={() => Promise.all([eventsQuery.refetch(), chatSummariesQuery.refetch()])}
      footer={
        <Button label={t("home.newEvent")} icon={Plus} onPress={() => router.push("/manage/events/new")} />
      }
    >
      <QueryView query={eventsQuery}>
        {(events) =>
          events.length === 0 ? (
            <EmptyState icon={CalendarPlus} title={t("home.empty")} message={t("home.emptyHint")} />
          ) : (
            <EventSections events={events} statuses={["running", "open", "closed", "draft"]} />
          )
        }
      </QueryView>
      <OrganiserTools />
      <EventSections events={eventsQuery.data ?? []} statuses={["finished", "cancelled"]} />
    </Screen>
  );
}
