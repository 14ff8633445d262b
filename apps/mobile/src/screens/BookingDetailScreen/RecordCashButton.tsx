import type { Booking } from "@rueda/shared/schemas/bookings";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { CashPaymentSheet } from "../../components/payments/CashPaymentSheet";
import { Button } from "../../components/ui/Button";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useSheet } from "../../hooks/sheets/useSheet";

/** For staff who are also collaborators of the booking's event. They have no Cash tab. */
export function RecordCashButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const userId = useCurrentUser().id;
  const { currentData: event } = useGetEventQuery(booking.eventId);
  const { openSheet, closeSheet, sheetProps } = useSheet();
  if (!event?.collaborators.some(({ id }) => id === userId)) return null;

  return (
    <>
      {booking.outstandingCents > 0 && (
        <Button label={t("cash.record")} icon={Banknote} variant="secondary" isCompact onPress={openSheet} />
      )}
      {sheetProps.isVisible && (
        <CashPaymentSheet
          event={event}
          booking={{ ...booking, name: booking.attendeeName }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
