import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useStaffChatSummary } from "../../hooks/chat/useStaffChatSummary";
import { MutedUserList } from "./MutedUserList";
import { ReportList } from "./ReportList";

export function ModerationScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("chat");
  const { currentData: event } = useGetEventQuery(eventId);
  const { openReportCount } = useStaffChatSummary(eventId);
  const [tab, setTab] = useState<"reports" | "muted">("reports");

  const List = tab === "reports" ? ReportList : MutedUserList;
  const options = [
    { value: "reports", label: t("moderation.reports"), count: openReportCount },
    { value: "muted", label: t("moderation.muted") }
  ] as const;

  return (
    <Screen title={t("moderation.title")} subtitle={event?.name} isScrollable={false}>
      <List eventId={eventId} header={<SegmentedControl options={options} value={tab} onChange={setTab} />} />
    </Screen>
  );
}
