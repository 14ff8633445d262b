import { getBookingOwnerId } from "@rueda/shared/rules/bookingOwnership";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest, PaymentMethod } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError } from "../../../idempotency.ts";
import { createWorkQueue } from "../../../workQueue.ts";
import { findBooking, loadBookingView } from "../../bookings/index.ts";
import { requireUsableCode } from "../../discountCodes/index.ts";
import { requireConfiguredMethod } from "../../organiser/index.ts";
import { buildBookingOrder, type BookingOrder } from "../domain/bookingOrder.ts";
import { quoteOrder } from "../domain/quoteOrder.ts";
import { buildFirstBookingView } from "./insertQuotedBookings.ts";
import { loadBookingOffer } from "./loadBookingOffer.ts";
import { placeBookings } from "./placeBookings.ts";
import { hashClientAddress } from "./unpaidBookingLimit.ts";

interface CreateBookingInput extends CreateBookingRequest {
  user: User;
  /** An IPv4 address or an IPv6 prefix. */
  clientAddress: string;
}

// Buyers wait here instead of in the connection pool. Each then sees current availability, so that a
// sold-out item is refused without a transaction, and other routes still get a connection.
const limitBookings = createWorkQueue({ name: "booking", concurrency: 6, maxWaitingCount: 2_000 });

async function requireAvailableMethod(
  { database, paymentGateway }: Dependencies,
  method: PaymentMethod
): Promise<void> {
  if (method === "card" && !paymentGateway)
    throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");
  await requireConfiguredMethod(database, method);
}

/** A booker who no longer owns the booking gets a conflict, because the response contains its `qrToken`. */
async function loadRepeatedBooking(
  { database, clock }: Dependencies,
  { booker, requestHash }: BookingOrder,
  bookingId: string
): Promise<Booking> {
  const storedBooking = await findBooking(database, bookingId);
  if (storedBooking?.requestHash !== requestHash) throw createIdempotencyError(bookingId);
  const booking = await loadBookingView(database, bookingId, clock.now());
  if (getBookingOwnerId(booking) !== booker.id) throw createIdempotencyError(bookingId);
  return booking;
}

async function processBookingRequest(
  dependencies: Dependencies,
  input: CreateBookingInput
): Promise<Booking> {
  const { user, clientAddress, ...request } = input;
  const { database, clock, settings } = dependencies;
  const order = buildBookingOrder(user, request);
  const offer = await loadBookingOffer(database, order);
  if (offer.isIdTaken) return loadRepeatedBooking(dependencies, order, request.id);

  const discountCode = request.discountCode
    ? await requireUsableCode(dependencies, offer.event, { user, clientAddress, code: request.discountCode })
    : undefined;
  const quote = quoteOrder({ ...offer, discountCode }, order, clock.now());
  await requireAvailableMethod(dependencies, order.method);

  const isLimited = user.role === "attendee" && order.method !== "card";
  const addressHash = isLimited ? hashClientAddress(settings, offer.event.id, clientAddress) : null;
  try {
    const insertedBookings = await runTransaction(database, (transaction) =>
      placeBookings(transaction, dependencies, quote, { addressHash })
    );
    return buildFirstBookingView(quote, insertedBookings);
  } catch (error) {
    // A concurrent repeat may have taken the id since the offer was read.
    if (error instanceof AppError && error.code === "IDEMPOTENCY_CONFLICT") {
      return loadRepeatedBooking(dependencies, order, request.id);
    }
    // The event was moved or unpublished since the offer was read, so the order needs a new quote.
    if (error instanceof AppError && error.code === "VERSION_CONFLICT") {
      return processBookingRequest(dependencies, input);
    }
    throw error;
  }
}

export function createBooking(dependencies: Dependencies, input: CreateBookingInput): Promise<Booking> {
  return limitBookings(() => processBookingRequest(dependencies, input));
}
