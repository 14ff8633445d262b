import { WAITLIST_HOLD_HOURS, type WaitlistEntry } from "@rueda/shared/schemas/waitlist";
import { compact } from "es-toolkit";
import Hourglass from "lucide-react-native/icons/hourglass";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetEventWaitlistInfiniteQuery, useLeaveWaitlistMutation } from "../../api/waitlistApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Avatar } from "../../components/ui/Avatar";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { useFormatters } from "../../i18n/useFormatters";

export function WaitlistScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["changes", "common"]);
  const formatOptionName = useOptionFormatter();
  const { roleTexts } = useQuestionTexts();
  const { formatDayTime } = useFormatters();
  const { currentData: event } = useGetEventQuery(eventId);
  const entriesQuery = useGetEventWaitlistInfiniteQuery(eventId);
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const [selectedEntry, setSelectedEntry] = useState<WaitlistEntry>();

  function formatEntrySubtitle(entry: WaitlistEntry) {
    const { danceRole, heldUntil, createdAt, timeZone } = entry;
    const time = formatDayTime(heldUntil ?? createdAt, timeZone);
    return compact([
      formatOptionName(entry),
      danceRole && roleTexts[danceRole],
      t(heldUntil ? "waitlist.heldUntil" : "waitlist.since", { time })
    ]).join(" · ");
  }

  return (
    <Screen title={t("waitlist.title")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={entriesQuery}
        separator="divider"
        header={<Text color="textMuted">{t("waitlist.staffHint", { hours: WAITLIST_HOLD_HOURS })}</Text>}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <ListRow
            leading={<Avatar name={entry.name} />}
            title={entry.name}
            subtitle={formatEntrySubtitle(entry)}
            trailing={
              <IconButton
                icon={X}
                label={t("waitlist.remove", { name: entry.name })}
                onPress={() => setSelectedEntry(entry)}
              />
            }
          />
        )}
        empty={{ icon: Hourglass, title: t("waitlist.empty"), message: t("waitlist.emptyHint") }}
      />
      {selectedEntry && (
        <ConfirmSheet
          isVisible
          title={t("waitlist.remove", { name: selectedEntry.name })}
          message={t("waitlist.removalMessage")}
          confirmLabel={t("common:actions.remove")}
          isDestructive
          onConfirm={() => leaveWaitlist(selectedEntry.id).unwrap()}
          onClose={() => setSelectedEntry(undefined)}
        />
      )}
    </Screen>
  );
}
