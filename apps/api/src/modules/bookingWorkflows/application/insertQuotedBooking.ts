import { randomUUID } from "node:crypto";

import { deriveBalance } from "@rueda/shared/rules/bookingBalance";
import { getHoldExpiry } from "@rueda/shared/rules/instalments";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import type { Transaction } from "../../../database/connection.ts";
import { hashRequest } from "../../../idempotency.ts";
import {
  buildBookingView,
  generateQrToken,
  insertBooking,
  type NewBookingRow
} from "../../bookings/index.ts";
import type { BookingQuote } from "./quoteBooking.ts";

export interface CreateBookingInput {
  user: User;
  request: CreateBookingRequest;
}

function buildBookingRow(
  { user, request }: CreateBookingInput,
  quote: BookingQuote,
  now: Date
): NewBookingRow {
  const { event, roomOption, collaborator, totalCents, schedule } = quote;
  const amounts = {
    roomPriceCents: roomOption.priceCents,
    discountCents: 0,
    totalCents,
    paidCents: 0,
    refundedCents: 0,
    retainedCents: 0
  };
  const balance = deriveBalance({ ...amounts, status: "pending" });
  const isPending = balance.status === "pending";
  return {
    ...amounts,
    ...balance,
    id: request.id,
    requestHash: hashRequest(request),
    userId: user.id,
    eventId: event.id,
    roomOptionId: roomOption.id,
    roomType: roomOption.type,
    roommateName: (roomOption.type === "shared_double" && request.roommateName) || null,
    method: request.method,
    collaboratorId: collaborator?.id ?? null,
    qrToken: generateQrToken(),
    pendingPaymentId: null,
    pendingPaymentCents: 0,
    grantedRoomDiscountCents: 0,
    grantedExtrasDiscountCents: 0,
    instalmentPlan: null,
    addressHash: null,
    version: 1,
    checkedInAt: null,
    cancellationRequestedAt: null,
    nextDueDate: isPending ? (schedule[0]?.dueDate ?? null) : null,
    expiresAt: isPending ? getHoldExpiry(event, request.method, now).toISOString() : null,
    createdAt: now.toISOString()
  };
}

/** Returns undefined when `insertBooking` does. The caller reserves the inventory. */
export async function insertQuotedBooking(
  transaction: Transaction,
  input: CreateBookingInput,
  quote: BookingQuote,
  now: Date
): Promise<Booking | undefined> {
  const { user, request } = input;
  const { event, collaborator, extras, schedule } = quote;
  const instalments = schedule.map((instalment) => ({
    ...instalment,
    id: randomUUID(),
    bookingId: request.id,
    paidCents: 0,
    lastReminderKind: null
  }));
  const booking = await insertBooking(transaction, buildBookingRow(input, quote, now), {
    instalments,
    extras
  });
  if (!booking) return undefined;

  return buildBookingView(
    {
      booking,
      instalments,
      event,
      extras,
      attendeeName: user.name,
      collaboratorName: collaborator?.name ?? null
    },
    now
  );
}
