import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import {
  bookingBalanceSchema,
  type BookingBalance,
  type BookingListQuery,
  type DuplicateBookingsQuery
} from "@rueda/shared/schemas/bookingList";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findCollaborator, requireEvent } from "../../events/index.ts";
import { loadBookingView } from "../infrastructure/bookingViews.ts";
import { listSimilarBookings } from "../infrastructure/listSimilarBookings.ts";
import { searchBookings } from "../infrastructure/searchBookings.ts";
import { requireOwnerOrStaff, type BookingInput } from "./bookingAccess.ts";

export async function getBooking(
  { database, clock }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<Booking> {
  const booking = await loadBookingView(database, bookingId, clock.now());
  requireOwnerOrStaff(booking, user);
  return booking;
}

async function requireStaffOrCollaborator(executor: Executor, eventId: string, user: User): Promise<void> {
  if (user.role !== "staff" && !(await findCollaborator(executor, eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} is not a collaborator of event ${eventId}`);
  }
}

/** Only staff compare contact details, because a match discloses whose they are. */
export async function listLikelyDuplicates(
  { database }: Dependencies,
  { user, eventId, ...person }: DuplicateBookingsQuery & { user: User; eventId: string }
): Promise<BookingBalance[]> {
  await requireStaffOrCollaborator(database, eventId, user);
  return listSimilarBookings(database, eventId, user.role === "staff" ? person : { name: person.name });
}

/** Staff get every field. An assigned collaborator gets only the balances of active bookings. */
export async function listEventBookings(
  { database, clock }: Dependencies,
  { user, ...search }: BookingListQuery & { user: User; eventId: string }
): Promise<Page<BookingBalance>> {
  const { eventId, query, cursor, limit } = search;
  await requireStaffOrCollaborator(database, eventId, user);

  const event = await requireEvent(database, eventId);
  const today = getLocalDate(clock.now(), event.timeZone);
  if (user.role === "staff") return searchBookings(database, { ...search, today, canSearchPhone: true });

  const page = await searchBookings(database, { eventId, query, cursor, limit, today, filter: "active" });
  return { ...page, data: bookingBalanceSchema.array().parse(page.data) };
}
