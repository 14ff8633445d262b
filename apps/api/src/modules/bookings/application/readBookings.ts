import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import {
  bookingBalanceSchema,
  type Booking,
  type BookingBalance,
  type BookingListQuery
} from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findCollaborator, requireEvent } from "../../events/index.ts";
import { loadBookingView } from "../infrastructure/bookingViews.ts";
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

/** Staff get every field. An assigned collaborator gets only the balances of active bookings. */
export async function listEventBookings(
  { database, clock }: Dependencies,
  { user, ...search }: BookingListQuery & { user: User; eventId: string }
): Promise<Page<BookingBalance>> {
  const { eventId, query, cursor, limit } = search;
  if (user.role !== "staff" && !(await findCollaborator(database, eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} is not a collaborator of event ${eventId}`);
  }

  const event = await requireEvent(database, eventId);
  const today = getLocalDate(clock.now(), event.timeZone);
  if (user.role === "staff") return searchBookings(database, { ...search, today, canSearchPhone: true });

  const page = await searchBookings(database, { eventId, query, cursor, limit, today, filter: "active" });
  return { ...page, data: bookingBalanceSchema.array().parse(page.data) };
}
