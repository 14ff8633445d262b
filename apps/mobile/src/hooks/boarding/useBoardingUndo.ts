import type { Passenger } from "@rueda/shared/schemas/boarding";
import { useTranslation } from "react-i18next";

import type { RouteKey } from "../../api/boardingApi";
import { undoBoarding } from "../../store/boarding/undoBoarding";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

/** Returns a function that builds the props of the sheet or prompt that undoes a boarding. */
export function useBoardingUndo(routeKey: RouteKey, onUndone?: () => void) {
  const { t } = useTranslation("boarding");
  const { showToast } = useToast();
  const dispatch = useAppDispatch();

  async function confirmUndo(boardingId: string) {
    const { isBoardedAgain } = await dispatch(undoBoarding(routeKey, boardingId));
    showToast(isBoardedAgain ? t("undo.otherPhone") : t("undo.done"));
    onUndone?.();
  }

  return (passenger: Passenger, boardingId: string) => ({
    title: passenger.name || passenger.reference,
    message: t("undo.message"),
    confirmLabel: t("undo.confirm"),
    cancelLabel: t("undo.cancel"),
    onConfirm: () => confirmUndo(boardingId)
  });
}
