import { listMissingRequirements } from "@rueda/shared/rules/publication";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { PublishChecklist } from "../../components/events/PublishChecklist";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";

export function PublishSheet({ event, ...sheetProps }: SheetProps & { event: EventDetail }) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const [updateEvent] = useUpdateEventMutation();

  async function publishEvent() {
    await updateEvent({ eventId: event.id, status: "open", expectedVersion: event.version }).unwrap();
    showToast(t("publish.done"));
    router.dismissTo(`/manage/events/${event.id}`);
  }

  if (listMissingRequirements(event).length > 0) {
    return (
      <BottomSheet
        title={t("publish.incomplete")}
        footer={<Button label={t("common:discard.cancel")} onPress={sheetProps.onClose} />}
        {...sheetProps}
      >
        <PublishChecklist event={event} />
      </BottomSheet>
    );
  }

  return (
    <ConfirmSheet
      title={t("publish.title")}
      message={t("publish.message")}
      confirmLabel={t("publish.confirm")}
      onConfirm={publishEvent}
      {...sheetProps}
    >
      <PublishChecklist event={event} />
    </ConfirmSheet>
  );
}
