import { listMissingRequirements } from "@rueda/shared/rules/publication";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { PublishChecklist } from "../../components/events/PublishChecklist";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";

export function PublishButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [updateEvent] = useUpdateEventMutation();
  const isComplete = listMissingRequirements(event).length === 0;

  async function publishEvent() {
    await updateEvent({ eventId: event.id, status: "open" }).unwrap();
    showToast(t("publish.done"));
    router.dismissTo(`/manage/events/${event.id}`);
  }

  return (
    <>
      <Button label={t("publish.open")} onPress={openSheet} />
      {isComplete ? (
        <ConfirmSheet
          title={t("publish.title")}
          message={t("publish.message")}
          confirmLabel={t("publish.confirm")}
          onConfirm={publishEvent}
          {...sheetProps}
        >
          <PublishChecklist event={event} />
        </ConfirmSheet>
      ) : (
        <BottomSheet
          title={t("publish.incomplete")}
          footer={<Button label={t("common:discard.cancel")} onPress={closeSheet} />}
          {...sheetProps}
        >
          <PublishChecklist event={event} />
        </BottomSheet>
      )}
    </>
  );
}
