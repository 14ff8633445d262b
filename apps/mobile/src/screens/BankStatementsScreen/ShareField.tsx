import type { CreditBooking } from "@rueda/shared/schemas/bankStatements";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useGetBookingQuery } from "../../api/staffBookingsApi";
import { MoneyField } from "../../components/forms/MoneyField";
import { IconButton } from "../../components/ui/IconButton";
import { Stack } from "../../components/ui/Stack";
import { CreditBookingRow } from "./CreditBookingRow";
import type { ShareForm } from "./shareForm";

interface ShareFieldProps {
  form: ShareForm;
  index: number;
  booking: CreditBooking;
  onRemove: () => void;
}

export function ShareField({ form: { control, setValue }, index, booking, onRemove }: ShareFieldProps) {
  const { t } = useTranslation(["bankStatements", "common"]);
  const { status, outstandingCents } = useGetBookingQuery(booking.id).data ?? booking;

  // The request expects the balance that is on the screen.
  useEffect(() => {
    setValue(`shares.${index}.booking.outstandingCents`, outstandingCents);
  }, [setValue, index, outstandingCents]);

  return (
    <Stack gap="none">
      <CreditBookingRow
        booking={{ ...booking, status, outstandingCents }}
        trailing={<IconButton icon={X} label={t("common:actions.remove")} onPress={onRemove} />}
      />
      <MoneyField
        control={control}
        name={`shares.${index}.amountCents`}
        label={t("assign.amount", { reference: booking.reference })}
      />
    </Stack>
  );
}
