import { getMaxRoleImbalance } from "@rueda/shared/rules/danceRoles";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireActiveUser } from "../../accounts/index.ts";
import { insertFirstAnswers } from "../../answers/index.ts";
import { moveInventory, type BookingRow } from "../../bookings/index.ts";
import { requireRoleBalance } from "../../danceRoles/index.ts";
import { lockEventRoomOptions } from "../../events/index.ts";
import { enqueueConfirmationEmails } from "../../notifications/index.ts";
import { insertRoommateGroups } from "../../roomAssignments/index.ts";
import { deleteWaitlistEntry, offerFreeBeds } from "../../waitlist/index.ts";
import { groupRoommates } from "../domain/groupRoommates.ts";
import type { OrderQuote } from "../domain/quoteOrder.ts";
import { insertQuotedBookings, type InsertedBooking } from "./insertQuotedBookings.ts";
import { requireUnpaidBookingAllowance } from "./unpaidBookingLimit.ts";

export interface PlacementOptions {
  /** Set when the unpaid bookings count towards the limit of the client's network. */
  addressHash?: string | null;
  /** Writes the caller's own rows while no counter is locked yet. */
  beforeReservation?: (bookings: BookingRow[]) => Promise<void>;
}

/** A booker who was on a waiting list leaves it, and takes or releases the bed that it held. */
async function reserveInventory(
  transaction: Transaction,
  dependencies: Dependencies,
  { offer: { event, waitlistEntry }, order, entryQuotes }: OrderQuote,
  bookings: BookingRow[]
): Promise<void> {
  const reserve = entryQuotes.map(({ roomOption, extras, busSeats, discountCode }) => ({
    roomOptionId: roomOption.id,
    extras,
    busSeats,
    discountCodeId: discountCode?.id
  }));
  const reservation = { reserve, quotedEventVersion: event.version };
  if (!waitlistEntry && getMaxRoleImbalance(event) === null) return moveInventory(transaction, reservation);

  await lockEventRoomOptions(transaction, event.id);
  // The roles that staff and collaborators book count towards the balance, but it never refuses them.
  if (order.origin === "self") await requireRoleBalance(transaction, event, bookings);
  const heldBed = waitlistEntry ? await deleteWaitlistEntry(transaction, waitlistEntry.id) : {};
  await moveInventory(transaction, { ...reservation, release: [heldBed] });
  await offerFreeBeds(transaction, dependencies, event.id);
}

/** Stores a quoted order and reserves what it needs. Every booking is created here. */
export async function placeBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  quote: OrderQuote,
  { addressHash, beforeReservation }: PlacementOptions
): Promise<InsertedBooking[]> {
  const { offer, order } = quote;
  await requireActiveUser(transaction, order.booker.id);
  const insertedBookings = await insertQuotedBookings(transaction, quote, addressHash);
  const bookings = insertedBookings.map(({ booking }) => booking);
  await insertFirstAnswers(transaction, offer.event, bookings, order.entries);

  // The rows of an import did not book together.
  if (order.origin !== "import")
    await insertRoommateGroups(transaction, offer.event.id, groupRoommates(quote));
  await enqueueConfirmationEmails(transaction, dependencies, bookings);
  await beforeReservation?.(bookings);

  if (addressHash && bookings.some((booking) => booking.addressHash)) {
    await requireUnpaidBookingAllowance(transaction, dependencies.settings, addressHash);
  }
  await reserveInventory(transaction, dependencies, quote, bookings);
  return insertedBookings;
}
