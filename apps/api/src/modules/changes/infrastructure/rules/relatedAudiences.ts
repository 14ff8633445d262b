import {
  everyone,
  selectCrew,
  selectRelated,
  selectUser,
  selectUsers,
  selectWhen,
  staff,
  type RowSql
} from "../audiences.ts";

export const user = selectUser("user_id");
/** For a row of `bookings`. It restates `getBookingOwnerId`. */
export const owner: RowSql = (row) =>
  `array['user:' || case when ${row}.is_attendee_registered then ${row}.user_id else ${row}.booked_by end]`;
export const relatedBooking = { table: "bookings", column: "booking_id" };
export const bookingOwner = selectRelated(relatedBooking, owner);
export const senderAndRecipient = [selectUser("from_user_id"), selectUser("to_user_id")];

export const everyoneUnlessDraft = selectWhen((event) => `${event}.publication_status <> 'draft'`, everyone);
export const eventViewers = selectRelated({ table: "events", column: "event_id" }, everyoneUnlessDraft);

export const userBookings = { table: "bookings", relatedColumn: "user_id", column: "id" };

/** The users who see the user in `userIdColumn` among their connections. */
export function selectPeers(userIdColumn: string): RowSql {
  return selectUsers(
    (row) => `
      select to_user_id from connections where from_user_id = ${row}.${userIdColumn} and state <> 'declined'
      union all
      select from_user_id from connections where to_user_id = ${row}.${userIdColumn} and state = 'accepted'`
  );
}

export const busCrewAndStaff = [selectCrew("bus"), staff];
export const hasBusSeat: RowSql = (booking) =>
  `exists (select from booking_bus_seats where booking_id = ${booking}.id)`;
export const passengerReaders = busCrewAndStaff.map((audience) => selectWhen(hasBusSeat, audience));
