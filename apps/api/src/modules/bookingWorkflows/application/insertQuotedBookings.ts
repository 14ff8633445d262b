import type { Booking } from "@rueda/shared/schemas/bookings";
import { pick, zip } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { insertUnregisteredUsers } from "../../accounts/index.ts";
import { buildBookingView, insertBookings, type BookingRow, type NewBooking } from "../../bookings/index.ts";
import type { BookingOrder } from "../domain/bookingOrder.ts";
import { buildNewBooking } from "../domain/buildNewBooking.ts";
import type { OrderQuote } from "../domain/quoteOrder.ts";

export type InsertedBooking = NewBooking & { booking: BookingRow };

/** Returns the user id of each entry that has an `attendee`, by booking id. */
async function insertAttendees(
  transaction: Transaction,
  { booker, entries }: BookingOrder
): Promise<Map<string, string>> {
  const attendees = entries.flatMap(({ id, attendee }) =>
    attendee ? [{ ...attendee, language: attendee.language ?? booker.language, bookingId: id }] : []
  );
  const userIds = await insertUnregisteredUsers(transaction, attendees);
  return new Map(
    zip(
      attendees.map((attendee) => attendee.bookingId),
      userIds
    )
  );
}

/** Returns the bookings in the order of their entries. The caller reserves the inventory. */
export async function insertQuotedBookings(
  transaction: Transaction,
  quote: OrderQuote,
  addressHash: string | null = null
): Promise<InsertedBooking[]> {
  const { booker } = quote.order;
  const attendeeIds = await insertAttendees(transaction, quote.order);
  const newBookings = quote.entryQuotes.map((entryQuote) =>
    buildNewBooking(quote, entryQuote, {
      userId: attendeeIds.get(entryQuote.entry.id) ?? booker.id,
      addressHash
    })
  );
  const rows = await insertBookings(transaction, newBookings, booker.id);
  return zip(newBookings, rows).map(([newBooking, booking]) => ({ ...newBooking, booking }));
}

/** The response for the first entry, without a query. */
export function buildFirstBookingView(quote: OrderQuote, insertedBookings: InsertedBooking[]): Booking {
  const { booking, instalments, extras, busSeats } = getSingleRow(insertedBookings);
  const { entry, roomOption, collaborator } = getSingleRow(quote.entryQuotes);
  return buildBookingView(
    {
      booking,
      instalments,
      extras,
      busSeats,
      event: quote.offer.event,
      attendeeName: (entry.attendee ?? quote.order.booker).name,
      roomOptionName: roomOption.name,
      collaboratorName: collaborator?.name ?? null,
      collaboratorContact: collaborator ? pick(collaborator, ["name", "city", "phone"]) : null
    },
    quote.quotedAt
  );
}
