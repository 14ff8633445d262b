import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";
import { compact } from "es-toolkit";

import { formatEuros, formatEventDays } from "../../notifications/index.ts";
import { bookingTexts } from "./bookingTexts.ts";
import type { DocumentRow, DocumentSection } from "./documentSection.ts";

/** The booking's reference, attendee, items and balance. */
export function buildBookingSection(booking: Booking, language: Language): DocumentSection {
  const { event, refundedCents, retainedCents, refundDueCents } = booking;
  const texts = bookingTexts[language];
  const buildAmountRow = (label: string, cents: number): DocumentRow => ({
    label,
    value: formatEuros(cents, language)
  });
  const discountCents = booking.discountCents + booking.codeDiscountCents;

  const detailRows = [
    { label: texts.name, value: booking.attendeeName },
    { label: texts.dates, value: formatEventDays(event, language) },
    { label: texts.venue, value: event.venueAddress ?? event.city },
    { label: texts.status, value: texts.statuses[booking.status] }
  ];
  const itemRows = compact([
    buildAmountRow(booking.roomOptionName ?? texts.roomTypes[booking.roomType], booking.roomPriceCents),
    ...booking.extras.map(({ qty, name, size, priceCents }) =>
      buildAmountRow(size ? `${qty} × ${name} (${size})` : `${qty} × ${name}`, qty * priceCents)
    ),
    ...booking.busSeats.map(({ routeName, priceCents }) =>
      buildAmountRow(texts.busSeat(routeName), priceCents)
    ),
    discountCents > 0 && buildAmountRow(texts.discount, -discountCents)
  ]);
  const balanceRow =
    refundDueCents > 0
      ? buildAmountRow(texts.refundDue, refundDueCents)
      : buildAmountRow(texts.outstanding, booking.outstandingCents);
  const balanceRows = compact([
    buildAmountRow(texts.total, booking.totalCents),
    buildAmountRow(texts.paid, booking.paidCents),
    refundedCents > 0 && buildAmountRow(texts.refunded, refundedCents),
    retainedCents > 0 && buildAmountRow(texts.retained, retainedCents),
    { ...balanceRow, isStrong: true }
  ]);

  return {
    title: texts.title(booking.reference),
    blocks: [{ rows: detailRows }, { rows: itemRows }, { rows: balanceRows }]
  };
}
