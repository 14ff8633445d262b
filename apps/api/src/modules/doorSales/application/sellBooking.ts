import type { DoorSale, DoorSaleRequest } from "@rueda/shared/schemas/doorSales";

import { runTransaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import { findBooking } from "../../bookings/index.ts";
import { bookAttendees } from "../../bookingWorkflows/index.ts";
import { applyScan, type DoorInput } from "../../checkIn/index.ts";
import { requireEvent } from "../../events/index.ts";
import { collectCash } from "../../payments/index.ts";
import { requireRunningEvent } from "../domain/requireRunningEvent.ts";
import { lockSaleId } from "../infrastructure/lockSaleId.ts";
import { loadDoorSale } from "./loadDoorSale.ts";

/** Stores the booking, its cash payment and its check-in in one transaction. */
export function sellBooking(
  dependencies: Dependencies,
  { user, eventId }: DoorInput,
  { expectedTotalCents, ...request }: DoorSaleRequest
): Promise<DoorSale> {
  const { id, name, roomOptionId, extras } = request;
  const requestHash = hashRequest({ ...request, eventId, sellerId: user.id });
  const now = dependencies.clock.now();

  return runTransaction(dependencies.database, async (transaction) => {
    await lockSaleId(transaction, id);
    const storedBooking = await findBooking(transaction, id);
    if (storedBooking) {
      requireSameRequest(storedBooking, { requestHash });
      return loadDoorSale(transaction, id, storedBooking.id);
    }

    requireRunningEvent(await requireEvent(transaction, eventId), now);
    const booking = getSingleRow(
      await bookAttendees(transaction, dependencies, {
        booker: user,
        eventId,
        origin: "door",
        requestHash,
        method: "cash",
        instalmentCount: 1,
        expectedTotalCents,
        entries: [{ id, attendee: { name }, roomOptionId, extras, collaboratorId: user.id }]
      })
    );
    if (booking.totalCents > 0) {
      await collectCash(transaction, dependencies, {
        user,
        id,
        bookingId: booking.id,
        amountCents: booking.totalCents
      });
    }
    await applyScan(transaction, { user, eventId, request: { id, qrToken: booking.qrToken } }, now);
    return loadDoorSale(transaction, id, booking.id);
  });
}
