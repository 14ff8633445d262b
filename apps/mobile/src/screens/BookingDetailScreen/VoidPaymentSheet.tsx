import { voidPaymentRequestSchema, type Payment } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { useVoidPaymentMutation } from "../../api/staffBookingsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useFormatters } from "../../i18n/useFormatters";

export function VoidPaymentSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation("manage");
  const { formatMoney } = useFormatters();
  const form = useZodForm(voidPaymentRequestSchema, { note: "" });
  const [voidPayment] = useVoidPaymentMutation();

  return (
    <FormSheet
      form={form}
      title={t("void.title")}
      submitLabel={t("void.submit", { amount: formatMoney(payment.amountCents) })}
      isDestructive
      onSubmit={({ note }) => voidPayment({ paymentId: payment.id, note }).unwrap()}
      onClose={onClose}
    >
      <Text color="textMuted">{t("void.message", { receiptNo: payment.receiptNo })}</Text>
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
