import type { Booking } from "@rueda/shared/schemas/bookings";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { Card } from "../../components/ui/Card";
import { Divider } from "../../components/ui/Divider";
import { IconLabel } from "../../components/ui/IconLabel";
import { PayForm, type PayFormProps } from "./PayForm";

interface BalanceCardProps {
  booking: Booking;
  onPay: PayFormProps["onPay"];
}

export function BalanceCard({ booking, onPay }: BalanceCardProps) {
  const { t } = useTranslation("booking");
  const acceptsCards = useGetConfigQuery().data?.features.cardPayments ?? true;
  const hasBalance = booking.outstandingCents > 0;

  return (
    <Card>
      <PaymentProgress booking={booking} />
      {hasBalance && booking.collaboratorName ? (
        <IconLabel icon={Banknote} label={t("detail.cashTo", { name: booking.collaboratorName })} />
      ) : null}
      {hasBalance && acceptsCards && (
        <>
          <Divider />
          <PayForm booking={booking} onPay={onPay} />
        </>
      )}
    </Card>
  );
}
