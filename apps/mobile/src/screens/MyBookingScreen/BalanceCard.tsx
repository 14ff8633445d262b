import type { Booking } from "@rueda/shared/schemas/bookings";

import { useGetConfigQuery } from "../../api/configApi";
import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { Card } from "../../components/ui/Card";
import { Divider } from "../../components/ui/Divider";
import { CollaboratorContact } from "./CollaboratorContact";
import { PayForm, type PayFormProps } from "./PayForm";

interface BalanceCardProps {
  booking: Booking;
  onPay: PayFormProps["onPay"];
}

export function BalanceCard({ booking, onPay }: BalanceCardProps) {
  const acceptsCards = useGetConfigQuery().data?.features.cardPayments ?? true;
  const hasBalance = booking.outstandingCents > 0;

  return (
    <Card>
      <PaymentProgress booking={booking} />
      {hasBalance && booking.method === "cash" && (
        <>
          <Divider />
          <CollaboratorContact booking={booking} />
        </>
      )}
      {hasBalance && acceptsCards && (
        <>
          <Divider />
          <PayForm booking={booking} onPay={onPay} />
        </>
      )}
    </Card>
  );
}
