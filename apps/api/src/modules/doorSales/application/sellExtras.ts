import type { DoorExtraSaleRequest, DoorSale } from "@rueda/shared/schemas/doorSales";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedTotal } from "../../../preconditions.ts";
import { findBooking, lockBooking } from "../../bookings/index.ts";
import { addExtrasToBooking, recordAddition } from "../../bookingWorkflows/index.ts";
import type { DoorInput } from "../../checkIn/index.ts";
import { requireEvent } from "../../events/index.ts";
import { collectCash, resolvePendingPayment } from "../../payments/index.ts";
import { requireRunningEvent } from "../domain/requireRunningEvent.ts";
import { loadDoorSale } from "./loadDoorSale.ts";

/** Adds extras to a booking and, in the same transaction, takes the increase of its balance in cash. */
export async function sellExtras(
  dependencies: Dependencies,
  { user, eventId }: DoorInput,
  { bookingId, expectedTotalCents, ...request }: DoorExtraSaleRequest
): Promise<DoorSale> {
  const { database, clock } = dependencies;
  const { id, extras } = request;
  const storedBooking = await findBooking(database, bookingId);
  if (storedBooking?.eventId !== eventId) throw createNotFoundError("booking", bookingId);
  requireRunningEvent(await requireEvent(database, eventId), clock.now());
  // An open checkout would block the cash payment.
  await resolvePendingPayment(dependencies, bookingId, id);

  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const { isRepeat } = await recordAddition(transaction, { user, bookingId }, request);
    if (!isRepeat) {
      const changedBooking = await addExtrasToBooking(transaction, dependencies, booking, { user, extras });
      const amountCents = changedBooking.outstandingCents - booking.outstandingCents;
      requireExpectedTotal(amountCents, expectedTotalCents);
      if (amountCents > 0) await collectCash(transaction, dependencies, { user, id, bookingId, amountCents });
    }
    return loadDoorSale(transaction, id, bookingId);
  });
}
