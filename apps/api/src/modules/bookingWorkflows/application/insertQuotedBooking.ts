import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";
import { pick } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import { hashRequest } from "../../../idempotency.ts";
import {
  buildBookingView,
  generateQrToken,
  insertBooking,
  type NewBookingRow
} from "../../bookings/index.ts";
import type { BookingQuote } from "./quoteBooking.ts";

export interface BookingOrder {
  user: User;
  /** Without its precondition, which a repeat of the request may send with another value. */
  request: Omit<CreateBookingRequest, "expectedTotalCents">;
  addressHash?: string | null;
}

function buildBookingRow(
  { user, request, addressHash = null }: BookingOrder,
  { event, roomOption, collaborator, price, balance, schedule, deadline }: BookingQuote,
  now: Date
): NewBookingRow {
  const isPending = balance.status === "pending";
  return {
    ...price,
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
    instalmentPlan: null,
    addressHash,
    version: 1,
    checkedInAt: null,
    cancellationRequestedAt: null,
    nextDueDate: isPending ? (schedule[0]?.dueDate ?? null) : null,
    expiresAt: isPending ? deadline.toISOString() : null,
    createdAt: now.toISOString()
  };
}

/** Returns undefined when `id` is taken. The caller reserves the inventory. */
export async function insertQuotedBooking(
  transaction: Transaction,
  order: BookingOrder,
  quote: BookingQuote,
  now: Date
): Promise<Booking | undefined> {
  const { user, request } = order;
  const { event, collaborator, extras, schedule } = quote;
  const instalments = schedule.map((instalment) => ({
    ...instalment,
    id: randomUUID(),
    bookingId: request.id,
    paidCents: 0,
    lastReminderKind: null
  }));
  const booking = await insertBooking(transaction, buildBookingRow(order, quote, now), {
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
      collaboratorName: collaborator?.name ?? null,
      collaboratorContact: collaborator && pick(collaborator, ["name", "city", "phone"])
    },
    now
  );
}
