import type { EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useSheet } from "../../hooks/sheets/useSheet";
import { DuplicateSheet } from "./DuplicateSheet";
import { StatusChangeRow } from "./StatusChangeRow";

export function EventActions({ event }: { event: EventDetail }) {
  const { t } = useTranslation("manage");
  const duplicateSheet = useSheet();
  const hasBookings = event.roomOptions.some((option) => option.booked > 0);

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
          onPress={duplicateSheet.openSheet}
        />
        {event.status === "open" && <StatusChangeRow eventId={event.id} targetStatus="closed" />}
        {event.status === "closed" && <StatusChangeRow eventId={event.id} targetStatus="open" />}
        {event.status !== "draft" && !hasBookings && (
          <StatusChangeRow eventId={event.id} targetStatus="draft" />
        )}
      </ListGroup>
      {duplicateSheet.sheetProps.isVisible && (
        <DuplicateSheet event={event} onClose={duplicateSheet.closeSheet} />
      )}
    </Section>
  );
}
