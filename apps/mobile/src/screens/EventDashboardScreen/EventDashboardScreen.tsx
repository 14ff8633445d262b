import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventTransfersInfiniteQuery } from "../../api/bookingTransfersApi";
import { flattenPages } from "../../api/client/pagination";
import { useGetEventQuery } from "../../api/eventsApi";
import { useGetDashboardQuery } from "../../api/reportsApi";
import { EventCancelledBanner } from "../../components/events/EventCancelledBanner";
import { EventStatusBadge } from "../../components/events/EventStatusBadge";
import { PublishChecklist } from "../../components/events/PublishChecklist";
import { ShareEventButton } from "../../components/events/ShareEventButton";
import { Banner } from "../../components/ui/Banner";
import { IconButton } from "../../components/ui/IconButton";
import { QueryView } from "../../components/ui/query/QueryView";
import { Row } from "../../components/ui/Row";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useStaffChatSummary } from "../../hooks/chat/useStaffChatSummary";
import { useFormatters } from "../../i18n/useFormatters";
import { EventActions } from "./EventActions";
import { MainActionButton } from "./MainActionButton";
import { Overview } from "./Overview";
import { TaskList } from "./TaskList";
import { ToolMenu } from "./ToolMenu";

const tabs = ["overview", "tools"] as const;

export function EventDashboardScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatDateRange } = useFormatters();
  const eventQuery = useGetEventQuery(eventId);
  const dashboardQuery = useGetDashboardQuery(eventId);
  const transfersQuery = useGetEventTransfersInfiniteQuery(eventId);
  const chatSummary = useStaffChatSummary(eventId);
  const [tab, setTab] = useState<(typeof tabs)[number]>("overview");

  const activeCount = dashboardQuery.currentData?.activeCount ?? 0;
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
        <>
          <ShareEventButton event={eventQuery.currentData} />
          <IconButton
            icon={Pencil}
            label={t("editor.title")}
            onPress={() => router.push(`/manage/events/${eventId}/edit`)}
          />
        </>
      }
      footer={
        eventQuery.currentData &&
        tab === "overview" && (
          <MainActionButton
            event={eventQuery.currentData}
            activeCount={dashboardQuery.currentData?.activeCount}
          />
        )
      }
      onRefresh={eventQuery.refetch}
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
              <EventCancelledBanner event={event} />
              {event.status === "cancelled" && activeCount > 0 && (
                <Banner message={t("events:cancellation.closing", { count: activeCount })} />
              )}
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
            {/* A card payment can succeed after its event was unpublished, which makes a refund due. */}
            {tab === "overview" && event.status === "draft" && dashboardQuery.currentData && (
              <TaskList eventId={eventId} dashboard={dashboardQuery.currentData} toolCounts={toolCounts} />
            )}
            {tab === "overview" && event.status !== "draft" && (
              <QueryView query={dashboardQuery}>
                {(dashboard) => <Overview event={event} dashboard={dashboard} toolCounts={toolCounts} />}
              </QueryView>
            )}
            {tab === "tools" && (
              <>
                <ToolMenu event={event} counts={toolCounts} />
                <EventActions event={event} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
