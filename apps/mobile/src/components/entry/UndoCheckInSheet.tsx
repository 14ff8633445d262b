import type { Guest } from "@rueda/shared/schemas/checkIn";
import { useTranslation } from "react-i18next";

import { undoCheckIn } from "../../entry/scanThunks";
import { useAppDispatch } from "../../store/hooks";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import type { SheetProps } from "../sheets/useSheet";
import { useToast } from "../toast/useToast";
import { GuestDetails } from "./GuestDetails";

interface UndoCheckInSheetProps extends SheetProps {
  eventId: string;
  guest: Guest;
  onUndone?: () => void;
}

export function UndoCheckInSheet({ eventId, guest, onUndone, ...sheetProps }: UndoCheckInSheetProps) {
  const { t } = useTranslation(["entry", "manage"]);
  const { showToast } = useToast();
  const dispatch = useAppDispatch();

  async function confirmUndo() {
    await dispatch(undoCheckIn(eventId, guest.bookingId));
    showToast(t("undo.done"));
    onUndone?.();
  }

  return (
    <ConfirmSheet
      title={guest.name || t("manage:deletedAccount")}
      message={t("undo.message")}
      confirmLabel={t("undo.confirm")}
      cancelLabel={t("undo.cancel")}
      isDestructive
      onConfirm={confirmUndo}
      {...sheetProps}
    >
      <GuestDetails guest={guest} />
    </ConfirmSheet>
  );
}
