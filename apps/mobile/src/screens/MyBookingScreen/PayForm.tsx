import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Payment } from "@rueda/shared/schemas/payments";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getNextPaymentCents } from "../../components/bookings/nextPayment";
import { MoneyField } from "../../components/forms/MoneyField";
import { createAmountFormSchema } from "../../components/payments/createAmountFormSchema";
import { Button } from "../../components/ui/Button";
import { ChipRow } from "../../components/ui/ChipRow";
import { Stack } from "../../components/ui/Stack";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";

export interface PayFormProps {
  booking: Booking;
  onPay: (amountCents: number) => Promise<Payment | undefined>;
}

export function PayForm({ booking, onPay }: PayFormProps) {
  const { t } = useTranslation("payments");
  const { formatAmountInput } = useFormatters();
  const { isOffline } = useNetworkStatus();

  const nextAmount = formatAmountInput(getNextPaymentCents(booking));
  const fullAmount = formatAmountInput(booking.outstandingCents);
  const { control, handleSubmit, setValue, reset, formState } = useZodForm(
    createAmountFormSchema(booking.outstandingCents),
    {
      amountCents: nextAmount
    }
  );
  const typedAmount = useWatch({ control, name: "amountCents" });

  // The suggested amount follows the balance. A typed amount stays until it is submitted to a checkout.
  const { isDirty } = formState;
  useEffect(() => {
    if (!isDirty) reset({ amountCents: nextAmount });
  }, [isDirty, nextAmount, reset]);

  const submitForm = handleSubmit(async ({ amountCents }) => {
    Keyboard.dismiss();
    const payment = await onPay(amountCents);
    if (payment && payment.state !== "failed") reset();
  });

  return (
    <Stack gap="sm">
      <MoneyField control={control} name="amountCents" label={t("pay.amount")} isLarge />
      {nextAmount !== fullAmount && (
        <ChipRow
          options={[
            {
              value: nextAmount,
              label: t(booking.overdueCents > 0 ? "pay.overdueAmount" : "pay.nextInstalment")
            },
            { value: fullAmount, label: t("pay.fullBalance") }
          ]}
          value={typedAmount}
          onChange={(amount) => setValue("amountCents", amount, { shouldValidate: true, shouldDirty: true })}
        />
      )}
      <Button
        label={t(booking.method === "card" ? "pay.submit" : "pay.submitByCard")}
        variant={booking.pendingPaymentId ? "secondary" : "primary"}
        icon={CreditCard}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </Stack>
  );
}
