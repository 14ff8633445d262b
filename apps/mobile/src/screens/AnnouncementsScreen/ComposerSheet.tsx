import { announcementTextSchema, type AnnouncementText } from "@rueda/shared/schemas/announcements";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetRecipientCountQuery, useSendAnnouncementMutation } from "../../api/announcementsApi";
import { DiscardPrompt } from "../../components/forms/DiscardPrompt";
import { TextField } from "../../components/forms/TextField";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { AnnouncementCard } from "./AnnouncementCard";

/** Two steps, because a push cannot be recalled: write the text, then confirm its preview. */
export function ComposerSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const { currentData: audience } = useGetRecipientCountQuery(eventId);
  const [sendAnnouncement] = useSendAnnouncementMutation();
  const { control, formState, handleSubmit } = useZodForm(announcementTextSchema, { title: "", body: "" });
  const [preview, setPreview] = useState<AnnouncementText>();
  const id = useRequestId();
  const recipientsText = audience && t("announcements.recipients", { count: audience.recipientCount });

  async function sendText(text: AnnouncementText) {
    await sendAnnouncement({ ...text, id, eventId }).unwrap();
    showToast(t("announcements.sent"));
    onClose();
  }

  if (preview) {
    return (
      <ConfirmSheet
        isVisible
        title={t("announcements.confirmTitle")}
        message={t("announcements.confirmMessage")}
        confirmLabel={t("announcements.send")}
        cancelLabel={t("common:discard.cancel")}
        onConfirm={() => sendText(preview)}
        onClose={() => setPreview(undefined)}
      >
        <AnnouncementCard {...preview} caption={recipientsText} />
      </ConfirmSheet>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t("announcements.new")}
      subtitle={recipientsText}
      footer={
        isDiscardPromptVisible ? (
          <DiscardPrompt onDiscard={onClose} onCancel={() => setIsDiscardPromptVisible(false)} />
        ) : (
          <Button label={t("announcements.preview")} onPress={handleSubmit((text) => setPreview(text))} />
        )
      }
      onClose={formState.isDirty ? () => setIsDiscardPromptVisible(true) : onClose}
    >
      <TextField control={control} name="title" label={t("announcements.title")} />
      <TextField control={control} name="body" label={t("announcements.body")} multiline />
    </BottomSheet>
  );
}
