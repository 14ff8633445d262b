import {
  paymentResolutionRequestSchema,
  type Payment,
  type PaymentResolutionRequest
} from "@rueda/shared/schemas/payments";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useGetBookingPaymentsQuery, useResolvePaymentMutation } from "../../api/paymentsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { OptionCard } from "../../components/ui/OptionCard";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";

export type PendingPayment = Pick<Payment, "id" | "bookingId" | "amountCents">;

export function ResolvePaymentSheet({ payment, onClose }: { payment: PendingPayment; onClose: () => void }) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const [resolvePayment] = useResolvePaymentMutation();
  const { checkoutId, checkoutCents = payment.amountCents } =
    useGetBookingPaymentsQuery(payment.bookingId).currentData?.find(({ id }) => id === payment.id) ?? {};
  const form = useZodForm(paymentResolutionRequestSchema, { state: "failed", note: "" });
  const { field: stateField } = useController({ control: form.control, name: "state" });

  async function submitResolution(request: PaymentResolutionRequest) {
    await resolvePayment({ ...request, paymentId: payment.id }).unwrap();
    showToast(t("resolution.recorded"));
  }

  return (
    <FormSheet
      form={form}
      title={t("resolution.open")}
      subtitle={`${formatMoney(checkoutCents)} · ${t("methods.card")}`}
      submitLabel={t("resolution.submit")}
      onSubmit={submitResolution}
      onClose={onClose}
    >
      <Text color="textMuted" selectable>
        {t(checkoutId ? "resolution.groupMessage" : "resolution.message", {
          paymentId: checkoutId ?? payment.id
        })}
      </Text>
      <Stack gap="sm" role="radiogroup">
        {paymentResolutionRequestSchema.shape.state.options.map((state) => (
          <OptionCard
            key={state}
            label={t(`resolution.states.${state}`)}
            description={t(`resolution.consequences.${state}`)}
            isSelected={stateField.value === state}
            onPress={() => stateField.onChange(state)}
          />
        ))}
      </Stack>
      <TextField control={form.control} name="note" label={t("resolution.note")} />
    </FormSheet>
  );
}
