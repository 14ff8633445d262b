import { cancelEventRequestSchema, type CancelEventRequest, type Event } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useCancelEventMutation } from "../../api/eventEditorApi";
import { useGetDashboardQuery } from "../../api/reportsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";

export function CancelEventSheet({ event, onClose }: { event: Event; onClose: () => void }) {
  const { t } = useTranslation(["events", "manage"]);
  const { formatNumber, formatPrice } = useFormatters();
  const { showToast } = useToast();
  const { currentData: dashboard } = useGetDashboardQuery(event.id);
  const [cancelEvent] = useCancelEventMutation();
  const form = useZodForm(cancelEventRequestSchema, { note: "" });

  async function submitCancellation({ note }: CancelEventRequest) {
    await cancelEvent({ eventId: event.id, note, expectedVersion: event.version }).unwrap();
    showToast(t("cancellation.done"));
  }

  return (
    <FormSheet
      form={form}
      title={t("cancellation.title")}
      subtitle={event.name}
      submitLabel={t("cancellation.confirm")}
      isDestructive
      onSubmit={submitCancellation}
      onClose={onClose}
    >
      <Text color="textMuted">{t("cancellation.message")}</Text>
      {dashboard && (
        <Card>
          <DetailRow label={t("cancellation.bookings")} value={formatNumber(dashboard.activeCount)} />
          <DetailRow label={t("manage:dashboard.collected")} value={formatPrice(dashboard.collectedCents)} />
        </Card>
      )}
      <TextField
        control={form.control}
        name="note"
        label={t("cancellation.note")}
        hint={t("cancellation.noteHint")}
        multiline
      />
    </FormSheet>
  );
}
