import type { User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedTotal } from "../../../preconditions.ts";
import { createWorkQueue } from "../../../workQueue.ts";
import { requireActiveUser } from "../../accounts/index.ts";
import { loadBookingView, requireBooking } from "../../bookings/index.ts";
import { moveInventory } from "../../events/index.ts";
import { deleteWaitlistEntry, offerFreeBeds } from "../../waitlist/index.ts";
import { requireBookingContext } from "../infrastructure/requireBookingContext.ts";
import { insertQuotedBooking, type BookingOrder } from "./insertQuotedBooking.ts";
import { quoteBooking } from "./quoteBooking.ts";
import { hashClientAddress, requireUnpaidBookingAllowance } from "./unpaidBookingLimit.ts";

interface CreateBookingInput extends CreateBookingRequest {
  user: User;
  /** An IPv4 address or an IPv6 prefix. */
  clientAddress: string;
}

// Buyers wait here instead of in the connection pool. Each then sees current availability, so that a
// sold-out item is refused without a transaction, and other routes still get a connection.
const limitBookings = createWorkQueue({ name: "booking", concurrency: 6, maxWaitingCount: 2_000 });

async function loadRepeatedBooking(
  executor: Executor,
  { user, request }: BookingOrder,
  now: Date
): Promise<Booking> {
  const storedBooking = await requireBooking(executor, request.id);
  requireSameRequest(storedBooking, { userId: user.id, requestHash: hashRequest(request) });
  return loadBookingView(executor, request.id, now);
}

async function processBookingRequest(
  dependencies: Dependencies,
  { user, clientAddress, expectedTotalCents, ...request }: CreateBookingInput
): Promise<Booking> {
  const { database, clock, settings } = dependencies;
  const now = clock.now();
  const order = { user, request };

  const context = await requireBookingContext(database, user.id, request);
  const { event, waitlistEntry } = context;
  if (context.isIdTaken) return loadRepeatedBooking(database, order, now);

  const quote = await quoteBooking(dependencies, context, request, now);
  requireExpectedTotal(quote.price.totalCents, expectedTotalCents);

  const isLimited =
    user.role === "attendee" && request.method !== "card" && quote.balance.status === "pending";
  const addressHash = isLimited ? hashClientAddress(settings, event.id, clientAddress) : null;

  return runTransaction(database, async (transaction) => {
    await requireActiveUser(transaction, user.id);
    const booking = await insertQuotedBooking(transaction, { ...order, addressHash }, quote, now);
    if (!booking) return loadRepeatedBooking(transaction, order, now);
    if (addressHash) await requireUnpaidBookingAllowance(transaction, settings, addressHash);

    const reserve = { roomOptionId: request.roomOptionId, extras: quote.extras };
    const release = waitlistEntry
      ? await deleteWaitlistEntry(transaction, waitlistEntry, reserve.roomOptionId)
      : {};
    await moveInventory(transaction, { reserve, release });
    if (waitlistEntry) await offerFreeBeds(transaction, dependencies, waitlistEntry.roomOptionId);
    return booking;
  });
}

export function createBooking(dependencies: Dependencies, input: CreateBookingInput): Promise<Booking> {
  return limitBookings(() => processBookingRequest(dependencies, input));
}
