import { randomUUID } from "node:crypto";

import { canBookingExpire, deriveBalance } from "@rueda/shared/rules/bookingBalance";
import { buildInstalmentSchedule, getPaymentDeadline } from "@rueda/shared/rules/instalments";
import { pick } from "es-toolkit";

import { generateQrToken, type NewBooking } from "../../bookings/index.ts";
import type { BookingEntry, BookingOrder } from "./bookingOrder.ts";
import type { EntryQuote } from "./quoteEntry.ts";
import type { OrderQuote } from "./quoteOrder.ts";

const initialState = {
  paidCents: 0,
  refundedCents: 0,
  retainedCents: 0,
  pendingPaymentId: null,
  pendingPaymentCents: 0,
  paymentReportedAt: null,
  earlierRoomPrices: {},
  instalmentPlan: null,
  checkedInAt: null,
  cancellationRequestedAt: null,
  version: 1
};

function buildOwnership({ booker, origin }: BookingOrder, { attendee }: BookingEntry) {
  if (!attendee) return { origin, isAttendeeRegistered: true, bookedBy: null };
  return {
    origin: origin === "self" ? ("companion" as const) : origin,
    isAttendeeRegistered: false,
    // The importer would otherwise receive the reminders of every row.
    bookedBy: origin === "import" ? null : booker.id
  };
}

function buildCodeUse({ discountCode }: EntryQuote) {
  return {
    discountCodeId: discountCode?.id ?? null,
    discountCode: discountCode && pick(discountCode, ["code", "percent", "amountCents"]),
    referrerId: discountCode?.collaboratorId ?? null,
    commissionPercent: discountCode?.commissionPercent ?? 0
  };
}

/** The rows of one quoted entry, for the attendee `userId`. */
export function buildNewBooking(
  { offer: { event }, order, acceptance, quotedAt: now }: OrderQuote,
  entryQuote: EntryQuote,
  { userId, addressHash }: { userId: string; addressHash: string | null }
): NewBooking {
  const { entry, roomOption, collaborator, extras, busSeats, price } = entryQuote;
  const { method, instalmentCount } = order;
  const ownership = buildOwnership(order, entry);

  const hasMinimum = order.origin === "self" || order.origin === "assisted";
  const amounts = {
    ...initialState,
    ...price,
    minFirstPaymentCents: hasMinimum ? event.minFirstPaymentCents : 0
  };
  const balance = deriveBalance({ ...amounts, status: "pending" });
  const canExpire = canBookingExpire({ ...amounts, ...balance, ...ownership });

  const scheduleInput = { totalCents: price.totalCents, instalmentCount, method, terms: event, now };
  const schedule =
    order.origin === "import"
      ? [{ index: 0, amountCents: price.totalCents, dueDate: event.lastDueDate }]
      : buildInstalmentSchedule(scheduleInput);

  return {
    booking: {
      ...ownership,
      ...amounts,
      ...balance,
      ...acceptance,
      ...buildCodeUse(entryQuote),
      id: entry.id,
      requestHash: order.requestHash,
      userId,
      eventId: event.id,
      roomOptionId: roomOption.id,
      roomType: roomOption.type,
      roommateName: (roomOption.type === "shared_double" && entry.roommateName) || null,
      danceRole: (event.asksDanceRole && entry.danceRole) || null,
      method,
      collaboratorId: collaborator?.id ?? null,
      qrToken: generateQrToken(),
      addressHash: canExpire ? addressHash : null,
      nextDueDate: balance.outstandingCents > 0 ? (schedule[0]?.dueDate ?? null) : null,
      expiresAt: canExpire ? getPaymentDeadline(scheduleInput).toISOString() : null,
      createdAt: now.toISOString()
    },
    instalments: schedule.map((instalment) => ({
      ...instalment,
      id: randomUUID(),
      bookingId: entry.id,
      paidCents: 0,
      lastReminderKind: null
    })),
    extras,
    busSeats,
    staffNote: entry.staffNote
  };
}
