import type { Booking } from "@rueda/shared/schemas/bookings";
import { voidRequestSchema, type VoidRequest } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useZodForm } from "../../hooks/forms/useZodForm";
import { useExpectedAmounts } from "../../hooks/payments/useExpectedAmounts";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { FormSheet } from "../forms/FormSheet";
import { TextField } from "../forms/TextField";
import { Text } from "../ui/Text";

interface VoidSheetProps {
  booking: Booking;
  title: string;
  message: string;
  amountCents: number;
  onVoid: (request: VoidRequest) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason to void one of the booking's payments or refund entries. */
export function VoidSheet({ booking, title, message, amountCents, onVoid, onClose }: VoidSheetProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const form = useZodForm(voidRequestSchema, { note: "" });
  const { outstandingCents, refundDueCents } = booking;
  const { expectedAmounts, handleConflict } = useExpectedAmounts({ outstandingCents, refundDueCents });

  async function submitVoid({ note }: VoidRequest) {
    await onVoid({
      note,
      expectedOutstandingCents: expectedAmounts.outstandingCents,
      expectedRefundDueCents: expectedAmounts.refundDueCents
    }).catch(handleConflict);
    showToast(t("payments:voided"));
  }

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t("void.submit", { amount: formatMoney(amountCents) })}
      isDestructive
      onSubmit={submitVoid}
      onClose={onClose}
    >
      <Text color="textMuted">{message}</Text>
      <TextField
        control={form.control}
        name="note"
        label={t("void.reason")}
        hint={t("void.reasonHint")}
        multiline
      />
    </FormSheet>
  );
}
