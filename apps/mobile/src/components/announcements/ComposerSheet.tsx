import {
  announcementTextSchema,
  type AnnouncementText,
  type RecipientCounts
} from "@rueda/shared/schemas/announcements";
import type { BookingCriteria } from "@rueda/shared/schemas/bookingList";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetRecipientCountsQuery, useSendAnnouncementMutation } from "../../api/announcementsApi";
import { isApiError } from "../../api/client/ApiError";
import { useGetConfigQuery } from "../../api/configApi";
import { useAudienceFormatter } from "../../hooks/announcements/useAudienceFormatter";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { DiscardPrompt } from "../forms/DiscardPrompt";
import { TextField } from "../forms/TextField";
import { BottomSheet } from "../sheets/BottomSheet";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Stack } from "../ui/Stack";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { AnnouncementCard } from "./AnnouncementCard";
import { DeliverySummary } from "./DeliverySummary";

interface ComposerSheetProps {
  eventId: string;
  audience: BookingCriteria;
  onClose: () => void;
}

/** `counts` does not follow the server, so that staff confirm exactly the number that they read. */
interface Preview {
  text: AnnouncementText;
  counts: RecipientCounts;
}

/** Two steps, because a push cannot be recalled: write the text, then confirm its preview. */
export function ComposerSheet({ eventId, audience, onClose }: ComposerSheetProps) {
  const { t } = useTranslation(["manage", "common", "messages"]);
  const { showToast } = useToast();
  const formatAudience = useAudienceFormatter(eventId);
  const { data: config } = useGetConfigQuery();
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const [isEmailed, setIsEmailed] = useState(false);
  const [preview, setPreview] = useState<Preview>();
  const countsQuery = useGetRecipientCountsQuery({ ...audience, eventId, isEmailed });
  const [sendAnnouncement] = useSendAnnouncementMutation();
  const { control, formState, handleSubmit } = useZodForm(announcementTextSchema, { title: "", body: "" });
  const id = useRequestId();

  async function showPreview(text: AnnouncementText) {
    const result = await countsQuery.refetch();
    setPreview(result.isSuccess ? { text, counts: result.data } : undefined);
  }

  async function sendPreview({ text, counts }: Preview) {
    const expectedRecipientCount = counts.recipientCount;
    try {
      await sendAnnouncement({ ...text, id, eventId, audience, isEmailed, expectedRecipientCount }).unwrap();
    } catch (error) {
      if (isApiError(error) && error.code === "RECIPIENT_COUNT_CHANGED") await showPreview(text);
      throw error;
    }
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
        onConfirm={() => sendPreview(preview)}
        onClose={() => setPreview(undefined)}
      >
        <AnnouncementCard
          {...preview.text}
          audienceText={formatAudience(audience)}
          caption={t("announcements.recipients", { count: preview.counts.recipientCount })}
        />
        <DeliverySummary counts={preview.counts} isEmailed={isEmailed} />
      </ConfirmSheet>
    );
  }

  const counts = countsQuery.currentData;

  return (
    <BottomSheet
      isVisible
      title={t("announcements.new")}
      subtitle={formatAudience(audience)}
      footer={
        isDiscardPromptVisible ? (
          <DiscardPrompt onDiscard={onClose} onCancel={() => setIsDiscardPromptVisible(false)} />
        ) : (
          <Button
            label={t("announcements.preview")}
            isDisabled={counts?.recipientCount === 0}
            onPress={handleSubmit(showPreview)}
          />
        )
      }
      onClose={formState.isDirty ? () => setIsDiscardPromptVisible(true) : onClose}
    >
      <TextField control={control} name="title" label={t("announcements.title")} />
      <TextField control={control} name="body" label={t("announcements.body")} multiline />
      {config?.features.email && (
        <SwitchRow
          title={t("messages:email.label")}
          subtitle={t("messages:email.hint")}
          value={isEmailed}
          onChange={setIsEmailed}
        />
      )}
      {counts && (
        <Stack gap="xs">
          <Text variant="bodyStrong">{t("announcements.recipients", { count: counts.recipientCount })}</Text>
          <DeliverySummary counts={counts} isEmailed={isEmailed} />
        </Stack>
      )}
      <ErrorBanner error={countsQuery.error} onRetry={countsQuery.refetch} />
    </BottomSheet>
  );
}
