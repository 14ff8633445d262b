import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import { MAX_COMPANION_COUNT, type Booking } from "@rueda/shared/schemas/bookings";
import { sumBy } from "es-toolkit";
import { useState } from "react";

export type PaymentSelection = ReturnType<typeof usePaymentSelection>;

/** Which of `booking` and its `companions` one payment covers, and how much of each balance. */
export function usePaymentSelection(
  booking: Booking,
  companions: Booking[],
  maxBookingCount = MAX_COMPANION_COUNT + 1
) {
  const [includesCompanions, setIncludesCompanions] = useState(true);
  const [isFullBalance, setIsFullBalance] = useState(false);

  const payableBookings = [booking, ...companions].filter(({ outstandingCents }) => outstandingCents > 0);
  const canExcludeCompanions = booking.outstandingCents > 0 && payableBookings.length > 1;
  const selectedBookings = canExcludeCompanions && !includesCompanions ? [booking] : payableBookings;
  const parts = selectedBookings.slice(0, maxBookingCount).map((selected) => ({
    booking: selected,
    amountCents: isFullBalance ? selected.outstandingCents : getNextPaymentCents(selected)
  }));

  return {
    parts,
    totalCents: sumBy(parts, (part) => part.amountCents),
    hasCompanionParts: parts.some((part) => part.booking.id !== booking.id),
    isTruncated: parts.length < selectedBookings.length,
    canExcludeCompanions,
    includesCompanions,
    setIncludesCompanions,
    isFullBalance,
    setIsFullBalance
  };
}
