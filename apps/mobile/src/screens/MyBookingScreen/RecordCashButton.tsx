import type { Booking } from "@rueda/shared/schemas/bookings";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { CashPaymentSheet } from "../../components/payments/CashPaymentSheet";
import { Button } from "../../components/ui/Button";
import { useSheet } from "../../hooks/sheets/useSheet";

/** Stays mounted once the booking is paid, so that the sheet shows the last receipt. */
export function RecordCashButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const { openSheet, closeSheet, sheetProps } = useSheet();

  return (
    <>
      {booking.outstandingCents > 0 && (
        <Button label={t("cash.record")} icon={Banknote} onPress={openSheet} />
      )}
      {sheetProps.isVisible && (
        <CashPaymentSheet
          event={booking.event}
          booking={{ ...booking, name: booking.attendeeName }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
