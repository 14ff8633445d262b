import { deriveBalance } from "@rueda/shared/rules/bookingBalance";
import { getHoldExpiry } from "@rueda/shared/rules/instalments";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import {
  buildBookingView,
  findBooking,
  generateQrToken,
  insertBooking,
  insertBookingExtras,
  insertInstalments,
  loadBookingView,
  recordBookingHistory
} from "../../bookings/index.ts";
import { moveInventory } from "../../events/index.ts";
import { removeWaitlistEntry } from "../../waitlist/index.ts";
import { quoteBooking, type BookingQuote } from "./quoteBooking.ts";

interface CreateBookingInput {
  user: User;
  request: CreateBookingRequest;
}

function buildBookingRow({ user, request }: CreateBookingInput, quote: BookingQuote, now: Date) {
  const { event, roomOption, collaborator, totalCents, schedule } = quote;
  const balance = deriveBalance({
    status: "pending",
    roomPriceCents: roomOption.priceCents,
    discountCents: 0,
    totalCents,
    paidCents: 0,
    refundedCents: 0
  });
  const isPending = balance.status === "pending";
  return {
    ...balance,
    id: request.id,
    requestHash: hashRequest(request),
    userId: user.id,
    eventId: event.id,
    roomOptionId: roomOption.id,
    roomType: roomOption.type,
    roomPriceCents: roomOption.priceCents,
    roommateName: (roomOption.type === "shared_double" && request.roommateName) || null,
    totalCents,
    method: request.method,
    collaboratorId: collaborator?.id ?? null,
    qrToken: generateQrToken(),
    nextDueDate: isPending ? schedule[0]?.dueDate : null,
    expiresAt: isPending ? getHoldExpiry(event, request.method, now).toISOString() : null,
    createdAt: now.toISOString()
  };
}

async function createNewBooking(dependencies: Dependencies, input: CreateBookingInput): Promise<Booking> {
  const { user, request } = input;
  const now = dependencies.clock.now();
  const quote = await quoteBooking(dependencies, user.id, request, now);
  const { event, roomOption, collaborator, extras, totalCents, schedule } = quote;

  const rows = await runTransaction(dependencies.database, async (transaction) => {
    const booking = await insertBooking(transaction, buildBookingRow(input, quote, now));
    if (!booking) {
      throw new AppError(
        "ALREADY_BOOKED",
        `user ${user.id} already has an active booking for event ${event.id}`
      );
    }
    const instalments = await insertInstalments(transaction, booking.id, schedule);
    await insertBookingExtras(transaction, booking.id, extras);
    await recordBookingHistory(
      transaction,
      { bookingId: booking.id, action: "created", actorId: user.id, amountCents: totalCents },
      now
    );

    const reserve = { roomOptionId: roomOption.id, extras };
    if (quote.waitlistEntry)
      await removeWaitlistEntry(transaction, dependencies, quote.waitlistEntry, reserve);
    else await moveInventory(transaction, { reserve });
    return { booking, instalments };
  });

  return buildBookingView(
    { ...rows, event, extras, attendeeName: user.name, collaboratorName: collaborator?.name ?? null },
    now
  );
}

export async function createBooking(dependencies: Dependencies, input: CreateBookingInput): Promise<Booking> {
  const { database, clock } = dependencies;
  try {
    return await createNewBooking(dependencies, input);
  } catch (error) {
    // Every repeat of a stored request is refused above, so a first attempt needs no lookup by `id`.
    const storedBooking = error instanceof AppError && (await findBooking(database, input.request.id));
    if (!storedBooking) throw error;
    requireSameRequest(storedBooking, { userId: input.user.id, requestHash: hashRequest(input.request) });
    return loadBookingView(database, storedBooking.id, clock.now());
  }
}
