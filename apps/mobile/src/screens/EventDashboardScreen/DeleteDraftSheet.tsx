import type { Event } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteDraftMutation } from "../../api/eventEditorApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useToast } from "../../hooks/useToast";

export function DeleteDraftSheet({ event, onClose }: { event: Event; onClose: () => void }) {
  const { t } = useTranslation(["events", "common"]);
  const { showToast } = useToast();
  const [deleteDraft] = useDeleteDraftMutation();

  async function confirmDeletion() {
    await deleteDraft({ eventId: event.id, expectedVersion: event.version }).unwrap();
    showToast(t("deletion.done"));
    router.dismissTo("/manage");
  }

  return (
    <ConfirmSheet
      isVisible
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("common:actions.delete")}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
