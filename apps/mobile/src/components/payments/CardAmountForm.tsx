import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getMinPaymentCents } from "@rueda/shared/rules/bookingBalance";
import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Payment } from "@rueda/shared/schemas/payments";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { MoneyField } from "../forms/MoneyField";
import { Button } from "../ui/Button";
import { ChipRow } from "../ui/ChipRow";
import { Stack } from "../ui/Stack";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { createAmountFormSchema } from "./createAmountFormSchema";

interface CardAmountFormProps {
  booking: Booking;
  buttonVariant: "primary" | "secondary";
  onPay: (amountCents: number) => Promise<Payment | undefined>;
}

/** Pays any typed amount of one booking. */
export function CardAmountForm({ booking, buttonVariant, onPay }: CardAmountFormProps) {
  const { t } = useTranslation("payments");
  const { formatAmountInput, formatPrice } = useFormatters();
  const { isOffline } = useNetworkStatus();

  const minimumCents = getMinPaymentCents(booking);
  const nextAmount = formatAmountInput(getNextPaymentCents(booking));
  const fullAmount = formatAmountInput(booking.outstandingCents);
  const { control, handleSubmit, setValue, reset, formState } = useZodForm(
    createAmountFormSchema(booking.outstandingCents, minimumCents),
    { amountCents: nextAmount }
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
      <MoneyField
        control={control}
        name="amountCents"
        label={t("pay.amount")}
        hint={
          minimumCents > MIN_PAYMENT_CENTS
            ? t("pay.minimumHint", { amount: formatPrice(minimumCents) })
            : undefined
        }
        isLarge
      />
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
        variant={buttonVariant}
        icon={CreditCard}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </Stack>
  );
}
