import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { PaymentProgress } from "../../components/bookings/PaymentProgress";
import { CardPayForm } from "../../components/payments/CardPayForm";
import { TransferInstructions } from "../../components/payments/TransferInstructions";
import { Card } from "../../components/ui/Card";
import { Divider } from "../../components/ui/Divider";
import { useGroupBookings } from "../../hooks/bookings/useGroupBookings";
import type { CardPayment } from "../../hooks/payments/useCardPayment";
import { CollaboratorContact } from "./CollaboratorContact";
import { isManagedByOrganiser } from "./isManagedByOrganiser";
import { RecordCashButton } from "./RecordCashButton";

/** The balance of an active booking and the ways to pay it. The user's own booking can cover their companions'. */
export function PaymentCards({ booking, cardPayment }: { booking: Booking; cardPayment: CardPayment }) {
  const companions = useGroupBookings(booking).filter(
    (other) => booking.isAttendeeRegistered && !other.isAttendeeRegistered && isBookingActive(other)
  );
  const isOrganiser = isManagedByOrganiser(booking);

  return (
    <>
      <Card>
        <PaymentProgress booking={booking} />
        {isOrganiser && <RecordCashButton booking={booking} />}
        {!isOrganiser && booking.method === "cash" && booking.outstandingCents > 0 && (
          <>
            <Divider />
            <CollaboratorContact booking={booking} />
          </>
        )}
        {(!isOrganiser || booking.method === "card") && (
          <CardPayForm booking={booking} companions={companions} cardPayment={cardPayment} />
        )}
      </Card>
      <TransferInstructions booking={booking} companions={companions} />
    </>
  );
}
