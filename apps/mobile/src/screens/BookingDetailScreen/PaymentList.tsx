import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Payment, Receipt } from "@rueda/shared/schemas/payments";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { Text } from "../../components/ui/Text";
import { PaymentRow } from "./PaymentRow";

interface PaymentListProps {
  payments: Payment[];
  receipts: Receipt[];
  booking: Booking;
}

export function PaymentList({ payments, receipts, booking }: PaymentListProps) {
  const { t } = useTranslation("manage");
  if (payments.length === 0) return <Text color="textMuted">{t("payments.empty")}</Text>;

  return (
    <ListGroup>
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          receipt={receipts.find((receipt) => receipt.paymentId === payment.id)}
          booking={booking}
        />
      ))}
    </ListGroup>
  );
}
