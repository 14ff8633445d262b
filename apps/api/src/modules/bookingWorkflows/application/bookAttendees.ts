import type { AttendeeDetails } from "@rueda/shared/schemas/accounts";

import { createNotFoundError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { BookingRow } from "../../bookings/index.ts";
import type { BookingEntry, BookingOrder } from "../domain/bookingOrder.ts";
import { quoteOrder } from "../domain/quoteOrder.ts";
import { loadBookingOffer } from "./loadBookingOffer.ts";
import { placeBookings, type PlacementOptions } from "./placeBookings.ts";

type AttendeeEntry = BookingEntry & { attendee: AttendeeDetails };

interface AttendeeOrder extends BookingOrder {
  eventId: string;
  origin: "import" | "door";
  method: "cash";
  entries: AttendeeEntry[];
}

/**
 * Books unregistered attendees inside the caller's transaction, and returns their bookings in the order of
 * `entries`. The caller detects a repeated request first: an id that is taken is `IDEMPOTENCY_CONFLICT`.
 */
export async function bookAttendees(
  transaction: Transaction,
  dependencies: Dependencies,
  order: AttendeeOrder,
  beforeReservation?: PlacementOptions["beforeReservation"]
): Promise<BookingRow[]> {
  const [firstEntry] = order.entries;
  if (!firstEntry) return [];

  const offer = await loadBookingOffer(transaction, order);
  if (offer.event.id !== order.eventId) throw createNotFoundError("room option", firstEntry.roomOptionId);
  const quote = quoteOrder(offer, order, dependencies.clock.now());
  const insertedBookings = await placeBookings(transaction, dependencies, quote, { beforeReservation });
  return insertedBookings.map(({ booking }) => booking);
}
