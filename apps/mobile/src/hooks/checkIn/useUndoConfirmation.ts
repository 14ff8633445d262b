import type { Guest } from "@rueda/shared/schemas/checkIn";
import { useTranslation } from "react-i18next";

import { undoCheckIn } from "../../store/checkIn/guestThunks";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

/** Returns a function that builds the props of the sheet or prompt that undoes a guest's check-in. */
export function useUndoConfirmation(eventId: string, onUndone?: () => void) {
  const { t } = useTranslation(["entry", "manage"]);
  const { showToast } = useToast();
  const dispatch = useAppDispatch();

  return (guest: Guest, scanId?: string) => ({
    title: guest.name || t("manage:deletedAccount"),
    message: t("undo.message"),
    confirmLabel: t("undo.confirm"),
    cancelLabel: t("undo.cancel"),
    async onConfirm() {
      const { isCheckedInElsewhere } = await dispatch(undoCheckIn(eventId, guest, scanId));
      showToast(isCheckedInElsewhere ? t("undo.otherDoor") : t("undo.done"));
      onUndone?.();
    }
  });
}
