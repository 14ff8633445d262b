import StickyNote from "lucide-react-native/icons/sticky-note";
import { useTranslation } from "react-i18next";

import { useGetStaffNoteQuery } from "../../api/staffBookingsApi";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useSheet } from "../../hooks/sheets/useSheet";
import { StaffNoteSheet } from "./StaffNoteSheet";

export function StaffNoteRow({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("booking");
  const { currentData: note, error, refetch } = useGetStaffNoteQuery(bookingId);
  const { openSheet, closeSheet, sheetProps } = useSheet();
  if (!note) return <ErrorBanner error={error} onRetry={refetch} />;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={StickyNote}
          tone={note.text ? "accent" : "neutral"}
          title={t(note.text ? "note.title" : "note.add")}
          subtitle={note.text}
          onPress={openSheet}
        />
      </ListGroup>
      {sheetProps.isVisible && <StaffNoteSheet bookingId={bookingId} note={note} onClose={closeSheet} />}
    </>
  );
}
