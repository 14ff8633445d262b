import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { listSeatOffers } from "../../busSchedule/index.ts";
import { listCollaboratorContacts, listRoomOptions } from "../../events/index.ts";
import type { BookingOffer } from "../domain/bookingOffer.ts";
import type { BookingOrder } from "../domain/bookingOrder.ts";
import { requireOptionContext } from "../infrastructure/requireOptionContext.ts";

/**
 * Reads only what the order uses, so that one dancer who pays by card costs one query.
 * `isIdTaken` is true when a booking has the id of the first entry.
 */
export async function loadBookingOffer(
  executor: Executor,
  { booker, origin, method, entries }: BookingOrder
): Promise<BookingOffer & { isIdTaken: boolean }> {
  const { id: bookingId, roomOptionId } = getSingleRow(entries);
  const { roomOption, waitlistEntry, ...context } = await requireOptionContext(executor, {
    roomOptionId,
    userId: booker.id,
    bookingId
  });

  const eventId = context.event.id;
  const hasOtherOptions = entries.some((entry) => entry.roomOptionId !== roomOptionId);
  const hasBusSeats = entries.some((entry) => entry.busStopIds?.length);
  const needsCollaborators = method === "cash" || origin !== "self";
  return {
    ...context,
    roomOptions: hasOtherOptions ? await listRoomOptions(executor, [eventId]) : [roomOption],
    busRoutes: hasBusSeats ? await listSeatOffers(executor, eventId) : [],
    collaborators: needsCollaborators ? await listCollaboratorContacts(executor, eventId) : [],
    waitlistEntry: origin === "self" ? waitlistEntry : null
  };
}
