import type { EditableStatus, Event } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useToast } from "../../hooks/useToast";

interface StatusChangeSheetProps {
  event: Event;
  targetStatus: EditableStatus;
  onClose: () => void;
}

export function StatusChangeSheet({ event, targetStatus, onClose }: StatusChangeSheetProps) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const [updateEvent] = useUpdateEventMutation();

  async function changeStatus() {
    await updateEvent({ eventId: event.id, status: targetStatus, expectedVersion: event.version }).unwrap();
    showToast(t("common:saved"));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t(`statusChanges.${targetStatus}.title`)}
      message={t(`statusChanges.${targetStatus}.message`)}
      confirmLabel={t("common:actions.confirm")}
      onConfirm={changeStatus}
      onClose={onClose}
    />
  );
}
