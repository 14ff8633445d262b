import type { BookingBalance, DuplicateBookingsQuery } from "@rueda/shared/schemas/bookingList";
import { and, desc, eq, getTableColumns, or } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { matchesSearchQuery } from "../../../database/nameSearch.ts";
import { deliveryEmailColumn, users } from "../../accounts/index.ts";
import { formatBookingReference } from "../domain/bookingIdentifiers.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookings } from "./tables.ts";

const MAX_RESULT_COUNT = 5;

/** The active bookings whose attendee matches `name`, `phone` or `email`, newest first. */
export async function listSimilarBookings(
  executor: Executor,
  eventId: string,
  { name, phone, email }: DuplicateBookingsQuery
): Promise<BookingBalance[]> {
  const isSimilar = or(
    matchesSearchQuery(users.searchVector, name),
    phone ? eq(users.phone, phone) : undefined,
    email ? eq(deliveryEmailColumn, email) : undefined
  );
  const rows = await executor
    .select({ ...getTableColumns(bookings), name: users.name, city: users.city })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(and(eq(bookings.eventId, eventId), isActiveBooking, isSimilar))
    .orderBy(desc(bookings.serialNumber))
    .limit(MAX_RESULT_COUNT);
  return rows.map((row) => ({ ...row, reference: formatBookingReference(row.serialNumber) }));
}
