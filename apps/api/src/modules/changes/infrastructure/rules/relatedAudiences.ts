import {
  everyone,
  selectCrew,
  selectRelated,
  selectUser,
  selectWhen,
  staff,
  type RowSql
} from "../audiences.ts";

export const user = selectUser("user_id");
/** For a row of `bookings`. It restates `getBookingOwnerId`. */
export const owner: RowSql = (row) =>
  `select 'user:' || case when ${row}.is_attendee_registered then ${row}.user_id else ${row}.booked_by end`;
export const bookingOwner = selectRelated({ table: "bookings", column: "booking_id" }, owner);
export const bookingCollaborators = selectRelated(
  { table: "bookings", column: "booking_id" },
  selectCrew("cash")
);
export const senderAndRecipient = [selectUser("from_user_id"), selectUser("to_user_id")];

export const everyoneUnlessDraft = selectWhen((event) => `${event}.publication_status <> 'draft'`, everyone);
export const eventViewers = selectRelated({ table: "events", column: "event_id" }, everyoneUnlessDraft);

export const userBookings = { table: "bookings", relatedColumn: "user_id", column: "id" };
export const userPeers: RowSql = (row) => `
  select 'user:' || to_user_id from connections where from_user_id = ${row}.id and state <> 'declined'
  union all
  select 'user:' || from_user_id from connections where to_user_id = ${row}.id and state = 'accepted'`;

export const busCrewAndStaff = [selectCrew("bus"), staff];
export const hasBusSeat: RowSql = (booking) =>
  `exists (select from booking_bus_seats where booking_id = ${booking}.id)`;
export const passengerReaders = busCrewAndStaff.map((audience) => selectWhen(hasBusSeat, audience));
