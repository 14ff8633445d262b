import type { Booking } from "@rueda/shared/schemas/bookings";
import CreditCard from "lucide-react-native/icons/credit-card";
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

interface PayFormProps {
  booking: Booking;
  onPay: (amountCents: number) => unknown;
}

export function PayForm({ booking, onPay }: PayFormProps) {
  const { t } = useTranslation("payments");
  const { formatAmountInput } = useFormatters();
  const { isOffline } = useNetworkStatus();

  const nextAmount = formatAmountInput(getNextPaymentCents(booking));
  const fullAmount = formatAmountInput(booking.outstandingCents);
  const { control, handleSubmit, setValue } = useZodForm(createAmountFormSchema(booking.outstandingCents), {
    amountCents: nextAmount
  });
  const typedAmount = useWatch({ control, name: "amountCents" });

  const submitForm = handleSubmit(({ amountCents }) => {
    Keyboard.dismiss();
    return onPay(amountCents);
  });

  return (
    <Stack gap="sm">
      <MoneyField control={control} name="amountCents" label={t("pay.amount")} isLarge />
      {nextAmount !== fullAmount && (
        <ChipRow
          options={[
            { value: nextAmount, label: t("pay.nextInstalment") },
            { value: fullAmount, label: t("pay.fullBalance") }
          ]}
          value={typedAmount}
          onChange={(amount) => setValue("amountCents", amount, { shouldValidate: true })}
        />
      )}
      <Button label={t("pay.submit")} icon={CreditCard} isDisabled={isOffline} onPress={submitForm} />
    </Stack>
  );
}
