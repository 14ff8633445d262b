import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventTransfersInfiniteQuery } from "../../api/bookingChangesApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { flattenPages } from "../../api/pagination";
import { useGetDashboardQuery } from "../../api/reportsApi";
import { useStaffChatSummary } from "../../chat/useStaffChatSummary";
import { EventStatusBadge } from "../../components/event/EventStatusBadge";
import { PublishChecklist } from "../../components/event/PublishChecklist";
import { IconButton } from "../../components/IconButton";
import { QueryView } from "../../components/QueryView";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Stack } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { EventActions } from "./EventActions";
import { MainActionButton } from "./MainActionButton";
import { Overview } from "./Overview";
import { ToolMenu } from "./ToolMenu";

const tabs = ["overview", "tools"] as const;

export function EventDashboardScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const { formatDateRange } = useFormatters();
  const eventQuery = useGetEventQuery(eventId);
  const dashboardQuery = useGetDashboardQuery(eventId);
  const transfersQuery = useGetEventTransfersInfiniteQuery(eventId);
  const chatSummary = useStaffChatSummary(eventId);
  const [tab, setTab] = useState<(typeof tabs)[number]>("overview");

  const toolCounts = {
    chats: chatSummary.unreadConversationCount,
    reports: chatSummary.openReportCount,
    transfers: flattenPages(transfersQuery.currentData).filter(({ state }) => state === "accepted").length,
    refunds: dashboardQuery.currentData?.refundDueCount
  };

  return (
    <Screen
      title={eventQuery.currentData?.name ?? t("dashboard.title")}
      actions={
        <IconButton
          icon={Pencil}
          label={t("editor.title")}
          onPress={() => router.push(`/manage/events/${eventId}/edit`)}
        />
      }
      footer={
        eventQuery.currentData && tab === "overview" && <MainActionButton event={eventQuery.currentData} />
      }
      onRefresh={() =>
        Promise.all([eventQuery.refetch(), dashboardQuery.refetch(), transfersQuery.refetch()])
      }
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <Stack gap="lg">
              <Row gap="sm" wrap>
                <EventStatusBadge status={event.status} />
                <Text color="textMuted">
                  {event.city} · {formatDateRange(event.startDate, event.endDate)}
                </Text>
              </Row>
              <SegmentedControl
                options={tabs.map((value) => ({ value, label: t(`dashboard.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            </Stack>
            {tab === "overview" && event.status === "draft" && (
              <Section title={t("dashboard.draft")} description={t("dashboard.draftHint")}>
                <PublishChecklist event={event} />
              </Section>
            )}
            {tab === "overview" && event.status !== "draft" && (
              <QueryView query={dashboardQuery}>
                {(dashboard) => <Overview event={event} dashboard={dashboard} toolCounts={toolCounts} />}
              </QueryView>
            )}
            {tab === "tools" && (
              <>
                <ToolMenu eventId={eventId} counts={toolCounts} />
                <EventActions event={event} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
