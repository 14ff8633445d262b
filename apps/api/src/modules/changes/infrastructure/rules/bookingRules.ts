import {
  availabilityReaders,
  isConfirmed,
  participants,
  selectCrew,
  selectRelated,
  selectUser,
  selectUsers,
  selectWhen,
  staff,
  type RowSql
} from "../audiences.ts";
import { watchAllExcept, watchColumns, type ChangeRule } from "./changeRule.ts";
import {
  bookingOwner,
  owner,
  passengerReaders,
  relatedBooking,
  selectPeers,
  senderAndRecipient,
  user
} from "./relatedAudiences.ts";

const isOwnerListed: RowSql = (row) => `(select listed from users where id = ${row}.user_id)`;
const confirmedOwnerId: RowSql = (row) => `case when ${isConfirmed(row)} then ${row}.user_id end`;

export const bookingRules: Record<string, ChangeRule[]> = {
  bookings: [
    { tags: ["Booking"], audiences: [owner, selectCrew("cash"), staff] },
    {
      tags: ["Passenger"],
      audiences: passengerReaders,
      watchedValue: watchColumns("status", "qr_token", "booked_by"),
      ignoresInserts: true
    },
    {
      tags: ["Transfer"],
      audiences: [
        selectUsers(
          (row) => `
            select unnest(array[from_user_id, to_user_id]) from booking_transfers
            where booking_id = ${row}.id and state in ('offered', 'accepted')`
        )
      ],
      watchedValue: watchColumns("outstanding_cents", "room_type"),
      ignoresInserts: true
    },
    {
      tags: ["Event"],
      audiences: [availabilityReaders, staff],
      watchedValue: watchColumns("room_option_id", "total_cents", "status", "dance_role")
    },
    {
      tags: ["Attendee"],
      audiences: [selectWhen(isOwnerListed, selectWhen(isConfirmed, participants))],
      watchedValue: watchColumns("dance_role"),
      ignoresInserts: true
    },
    {
      tags: ["Attendee", "BusRoutes", "Chat", "Connection", "Favourite", "Programme", "VenuePoints"],
      audiences: [user],
      watchedValue: confirmedOwnerId
    },
    {
      tags: ["Attendee", "Connection"],
      audiences: [selectWhen(isOwnerListed, participants), selectPeers("user_id")],
      watchedValue: confirmedOwnerId
    },
    { tags: ["Chat"], audiences: [user], watchedValue: watchColumns("user_id", "status") },
    {
      tags: ["Receipt", "RoomAssignment"],
      audiences: [user],
      watchedValue: watchColumns("user_id"),
      ignoresInserts: true
    }
  ],
  access_links: [{ tags: ["Booking"], audiences: [bookingOwner, staff] }],
  booking_answers: [{ tags: ["Booking"], audiences: [bookingOwner, staff] }],
  booking_history: [{ tags: ["Booking"], audiences: [staff] }],
  booking_notes: [{ tags: ["Booking"], audiences: [staff] }],
  booking_bus_seats: [
    { tags: ["Booking"], audiences: [bookingOwner, staff], watchedValue: watchAllExcept("reminder_date") },
    {
      tags: ["Passenger"],
      audiences: [selectRelated({ table: "bookings", column: "booking_id" }, selectCrew("bus")), staff],
      watchedValue: watchAllExcept("reminder_date")
    }
  ],
  booking_transfers: [{ tags: ["Transfer"], audiences: [...senderAndRecipient, staff] }],
  room_assignments: [{ tags: ["RoomAssignment"], audiences: [bookingOwner, staff] }],
  payments: [
    {
      tags: ["Booking"],
      audiences: [selectRelated(relatedBooking, owner, selectCrew("cash")), staff],
      watchedValue: watchColumns("state")
    },
    {
      tags: ["Receipt"],
      audiences: [bookingOwner, selectUser("payer_id"), selectUser("beneficiary_id"), staff],
      watchedValue: (row) => `(${row}.state = 'succeeded') is true`
    }
  ],
  refunds: [{ tags: ["Booking", "Receipt"], audiences: [bookingOwner, staff] }],
  cash_handovers: [{ tags: ["CashHandover"], audiences: [selectUser("collaborator_id"), staff] }],
  bank_credits: [{ tags: ["BankCredit"], audiences: [staff] }],
  credit_assignments: [{ tags: ["BankCredit"], audiences: [staff] }]
};
