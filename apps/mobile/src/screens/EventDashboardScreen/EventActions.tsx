import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { EditableStatus, EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { CancelEventSheet } from "./CancelEventSheet";
import { DeleteDraftSheet } from "./DeleteDraftSheet";
import { DuplicateSheet } from "./DuplicateSheet";
import { StatusChangeSheet } from "./StatusChangeSheet";

const statusIcons = { open: LockOpen, closed: Lock, draft: EyeOff };

function listTargetStatuses(event: EventDetail): EditableStatus[] {
  const statuses: EditableStatus[] = [];
  if (event.status === "open") statuses.push("closed");
  if (event.status === "closed") statuses.push("open");
  if (isEventScheduled(event) && event.roomOptions.every((option) => option.booked === 0))
    statuses.push("draft");
  return statuses;
}

/** The sheets are outside the rows, so that a concurrent status change cannot unmount one with its error. */
export function EventActions({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "events"]);
  const [targetStatus, setTargetStatus] = useState<EditableStatus>();
  const [sheetName, setSheetName] = useState<"duplicate" | "cancellation" | "deletion">();
  const closeSheet = () => setSheetName(undefined);

  return (
    <Section title={t("toolGroups.event")}>
      <ListGroup>
        <ListRow
          icon={Eye}
          tone="neutral"
          title={t("editor.preview")}
          onPress={() => router.push(`/events/${event.id}`)}
        />
        <ListRow
          icon={Copy}
          tone="neutral"
          title={t("duplicate.title")}
          hasChevron={false}
          onPress={() => setSheetName("duplicate")}
        />
        {listTargetStatuses(event).map((status) => (
          <ListRow
            key={status}
            icon={statusIcons[status]}
            tone="neutral"
            title={t(`statusChanges.${status}.title`)}
            hasChevron={false}
            onPress={() => setTargetStatus(status)}
          />
        ))}
        {isEventScheduled(event) && event.status !== "finished" && (
          <ListRow
            icon={CalendarX}
            tone="danger"
            title={t("events:cancellation.open")}
            hasChevron={false}
            onPress={() => setSheetName("cancellation")}
          />
        )}
        {event.status === "draft" && (
          <ListRow
            icon={Trash}
            tone="danger"
            title={t("events:deletion.open")}
            hasChevron={false}
            onPress={() => setSheetName("deletion")}
          />
        )}
      </ListGroup>
      {targetStatus && (
        <StatusChangeSheet
          event={event}
          targetStatus={targetStatus}
          onClose={() => setTargetStatus(undefined)}
        />
      )}
      {sheetName === "duplicate" && <DuplicateSheet event={event} onClose={closeSheet} />}
      {sheetName === "cancellation" && <CancelEventSheet event={event} onClose={closeSheet} />}
      {sheetName === "deletion" && <DeleteDraftSheet event={event} onClose={closeSheet} />}
    </Section>
  );
}
