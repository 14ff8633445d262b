import type { Booking } from "@rueda/shared/schemas/bookings";
import pLimit from "p-limit";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import { findBooking, loadBookingView } from "../../bookings/index.ts";
import { moveInventory } from "../../events/index.ts";
import { removeWaitlistEntry } from "../../waitlist/index.ts";
import { requireBookingContext } from "../infrastructure/requireBookingContext.ts";
import { insertQuotedBooking, type CreateBookingInput } from "./insertQuotedBooking.ts";
import { quoteBooking } from "./quoteBooking.ts";

// Buyers wait here instead of in the connection pool. Each then sees current availability, so that a
// sold-out item is refused without a transaction, and other routes still get a connection.
const limitBookings = pLimit(6);

/** Returns undefined when `id` is taken or the user already has an active booking for the event. */
async function createNewBooking(
  dependencies: Dependencies,
  input: CreateBookingInput
): Promise<Booking | undefined> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const offer = await requireBookingContext(database, input.user.id, input.request);
  if (offer.isIdTaken) return undefined;

  const quote = await quoteBooking(dependencies, offer, input.request, now);
  const reserve = { roomOptionId: quote.roomOption.id, extras: quote.extras };
  return runTransaction(database, async (transaction) => {
    const booking = await insertQuotedBooking(transaction, input, quote, now);
    if (!booking) return undefined;
    if (offer.waitlistEntry)
      await removeWaitlistEntry(transaction, dependencies, offer.waitlistEntry, reserve);
    else await moveInventory(transaction, { reserve });
    return booking;
  });
}

async function requireRepeatedBooking(
  { database, clock }: Dependencies,
  { user, request }: CreateBookingInput
): Promise<Booking> {
  const storedBooking = await findBooking(database, request.id);
  if (!storedBooking)
    throw new AppError("ALREADY_BOOKED", `user ${user.id} already has an active booking for the event`);
  requireSameRequest(storedBooking, { userId: user.id, requestHash: hashRequest(request) });
  return loadBookingView(database, storedBooking.id, clock.now());
}

export async function createBooking(dependencies: Dependencies, input: CreateBookingInput): Promise<Booking> {
  const booking = await limitBookings(() => createNewBooking(dependencies, input));
  return booking ?? requireRepeatedBooking(dependencies, input);
}
