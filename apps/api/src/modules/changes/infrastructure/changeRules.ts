import { resourceTags, type ResourceTag } from "@rueda/shared/schemas/changes";

import {
  availabilityReaders,
  everyone,
  isConfirmed,
  participants,
  selectCrew,
  selectRelated,
  selectUser,
  selectWhen,
  staff,
  type RowSql
} from "./audiences.ts";

export interface ChangeRule {
  tags: readonly ResourceTag[];
  /** Evaluated for the row before and after the write. Name only users who may read the changed data. */
  audiences: RowSql[];
  /** Limits the rule to writes that change this value. Without it, every write counts. */
  watchedValue?: RowSql;
  ignoresInserts?: boolean;
}

function watchColumns(...columns: string[]): RowSql {
  return (row) => `row(${columns.map((column) => `${row}.${column}`).join(", ")})`;
}

function watchAllExcept(column: string): RowSql {
  return (row) => `to_jsonb(${row}) - '${column}'`;
}

const wholeRow: RowSql = (row) => `to_jsonb(${row})`;

const user = selectUser("user_id");
/** For a row of `bookings`. It restates `getBookingOwnerId`. */
const owner: RowSql = (row) =>
  `select 'user:' || case when ${row}.is_attendee_registered then ${row}.user_id else ${row}.booked_by end`;
const bookingOwner = selectRelated({ table: "bookings", column: "booking_id" }, owner);
const bookingCollaborators = selectRelated({ table: "bookings", column: "booking_id" }, selectCrew("cash"));
const senderAndRecipient = [selectUser("from_user_id"), selectUser("to_user_id")];

const everyoneUnlessDraft = selectWhen((event) => `${event}.publication_status <> 'draft'`, everyone);
const eventViewers = selectRelated({ table: "events", column: "event_id" }, everyoneUnlessDraft);
const eventRows = { relatedColumn: "event_id", column: "id" };

const userBookings = { table: "bookings", relatedColumn: "user_id", column: "id" };
const userPeers: RowSql = (row) => `
  select 'user:' || to_user_id from connections where from_user_id = ${row}.id and state <> 'declined'
  union all
  select 'user:' || from_user_id from connections where to_user_id = ${row}.id and state = 'accepted'`;
const isOwnerListed: RowSql = (row) => `(select listed from users where id = ${row}.user_id)`;
const publicProfile = watchColumns("name", "city", "photo_url", "listed", "deleted_at");
const confirmedOwnerId: RowSql = (row) => `case when ${isConfirmed(row)} then ${row}.user_id end`;

const busCrewAndStaff = [selectCrew("bus"), staff];
const hasBusSeat: RowSql = (booking) =>
  `exists (select from booking_bus_seats where booking_id = ${booking}.id)`;
const passengerReaders = busCrewAndStaff.map((audience) => selectWhen(hasBusSeat, audience));

/** A route with seats, and each of its stops, is part of the event and of its passengers' bookings. */
function buildSeatRules(
  { routeIdColumn, seatColumn }: { routeIdColumn: string; seatColumn: string },
  watchedValue: RowSql
): ChangeRule[] {
  const hasSeats: RowSql = (row) =>
    `exists (select from seat_inventory where route_id = ${row}.${routeIdColumn})`;
  const seats = { table: "booking_bus_seats", relatedColumn: seatColumn, column: "id" };
  return [
    {
      tags: ["Event"],
      audiences: [eventViewers, staff].map((audience) => selectWhen(hasSeats, audience)),
      watchedValue
    },
    {
      tags: ["Booking"],
      audiences: [bookingOwner, staff].map((audience) => selectRelated(seats, audience)),
      watchedValue
    },
    {
      tags: ["Passenger"],
      audiences: busCrewAndStaff.map((audience) => selectWhen(hasSeats, audience)),
      watchedValue
    }
  ];
}

/** Which resources a write to each table changes, and for whom. The server installs these as triggers. */
export const changeRules: Record<string, ChangeRule[]> = {
  users: [
    { tags: ["Profile", "User"], audiences: [selectUser("id")] },
    { tags: ["User"], audiences: [staff] },
    {
      tags: resourceTags,
      audiences: [selectUser("id")],
      watchedValue: watchColumns("role"),
      ignoresInserts: true
    },
    {
      tags: ["Attendee"],
      audiences: [
        selectWhen(
          (row) => `${row}.listed`,
          selectRelated(userBookings, selectWhen(isConfirmed, participants))
        )
      ],
      watchedValue: publicProfile,
      ignoresInserts: true
    },
    { tags: ["Connection"], audiences: [userPeers], watchedValue: publicProfile, ignoresInserts: true },
    {
      tags: ["Booking"],
      audiences: [
        ...[user, selectCrew("cash"), staff].map((audience) => selectRelated(userBookings, audience)),
        selectRelated(
          { table: "event_duties", relatedColumn: "user_id", column: "id" },
          (duty) => `
            select 'user:' || user_id from bookings
            where event_id = ${duty}.event_id and collaborator_id = ${duty}.user_id`
        )
      ],
      watchedValue: watchColumns("name", "phone", "city", "deleted_at"),
      ignoresInserts: true
    },
    {
      tags: ["Passenger"],
      audiences: passengerReaders.map((audience) => selectRelated(userBookings, audience)),
      watchedValue: watchColumns("name", "phone"),
      ignoresInserts: true
    }
  ],
  blocks: [
    { tags: ["Block"], audiences: [selectUser("blocker_id")] },
    // The blocked user gets the tags of an attendee who has left, which do not disclose the block.
    { tags: ["Attendee", "Connection"], audiences: [selectUser("blocked_id")] }
  ],
  connections: [{ tags: ["Connection"], audiences: senderAndRecipient }],
  notifications: [{ tags: ["Notification"], audiences: [user] }],
  organiser_settings: [{ tags: ["Organiser"], audiences: [everyone] }],
  announcements: [{ tags: ["Announcement"], audiences: [staff] }],

  events: [
    { tags: ["Event"], audiences: [everyoneUnlessDraft, staff], watchedValue: wholeRow },
    { tags: ["Booking"], audiences: [staff], watchedValue: wholeRow },
    {
      tags: ["Booking", "Crew", "Waitlist"],
      audiences: [
        selectRelated({ table: "bookings", ...eventRows }, owner),
        ...["event_duties", "waitlist_entries"].map((table) => selectRelated({ table, ...eventRows }, user))
      ],
      watchedValue: wholeRow
    }
  ],
  room_options: [
    { tags: ["Event"], audiences: [eventViewers, staff] },
    {
      tags: ["Booking"],
      audiences: [
        selectRelated({ table: "bookings", relatedColumn: "room_option_id", column: "id" }, owner),
        staff
      ],
      watchedValue: watchColumns("name", "beds_per_room"),
      ignoresInserts: true
    }
  ],
  extras: [{ tags: ["Event"], audiences: [eventViewers, staff] }],
  // A sale is signalled only when it sells out, or every phone would refetch the event for each booking.
  room_inventory: [
    {
      tags: ["Event"],
      audiences: [selectRelated({ table: "room_options", column: "room_option_id" }, eventViewers), staff],
      watchedValue: (row) => `row(${row}.capacity, ${row}.booked < ${row}.capacity)`
    }
  ],
  extra_inventory: [
    {
      tags: ["Event"],
      audiences: [selectRelated({ table: "extras", column: "extra_id" }, eventViewers), staff],
      watchedValue: (row) => `row(${row}.stock + ${row}.sold, ${row}.stock > 0)`
    }
  ],
  extra_size_inventory: [
    {
      tags: ["Event"],
      audiences: [selectRelated({ table: "extras", column: "extra_id" }, eventViewers), staff],
      watchedValue: (row) => `${row}.stock > 0`
    }
  ],
  seat_inventory: [
    { tags: ["BusRoutes"], audiences: [staff] },
    {
      tags: ["Event"],
      audiences: [selectRelated({ table: "bus_routes", column: "route_id" }, eventViewers), staff],
      watchedValue: (row) => `row(${row}.seat_count, ${row}.booked < ${row}.seat_count)`
    }
  ],
  discount_codes: [
    { tags: ["DiscountCode"], audiences: [staff] },
    { tags: ["Event"], audiences: [eventViewers, staff], watchedValue: watchColumns("is_enabled") }
  ],
  discount_code_inventory: [{ tags: ["DiscountCode"], audiences: [staff] }],
  questions: [
    { tags: ["Event"], audiences: [eventViewers, staff] },
    {
      tags: ["Booking"],
      audiences: [
        selectRelated({ table: "bookings", relatedColumn: "event_id", column: "event_id" }, owner),
        staff
      ]
    }
  ],
  event_duties: [
    { tags: ["Crew", "Booking", "BusRoutes", "DoorActivity", "Event", "Passenger"], audiences: [user] },
    { tags: ["Crew", "CashHandover", "Event"], audiences: [staff] },
    { tags: ["Event"], audiences: [selectWhen((row) => `${row}.duty = 'cash'`, eventViewers)] }
  ],
  waitlist_entries: [
    { tags: ["Waitlist", "Event"], audiences: [user, staff] },
    {
      tags: ["Waitlist"],
      audiences: [
        (row) => `
          select 'user:' || user_id from waitlist_entries
          where room_option_id = ${row}.room_option_id and serial_number > ${row}.serial_number`
      ]
    }
  ],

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
        (row) => `
          select 'user:' || unnest(array[from_user_id, to_user_id]) from booking_transfers
          where booking_id = ${row}.id and state in ('offered', 'accepted')`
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
      audiences: [
        selectWhen(isOwnerListed, participants),
        selectRelated({ table: "users", column: "user_id" }, userPeers)
      ],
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
      audiences: [bookingOwner, bookingCollaborators, staff],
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
  credit_assignments: [{ tags: ["BankCredit"], audiences: [staff] }],
  boardings: [{ tags: ["Boarding"], audiences: busCrewAndStaff }],
  scans: [{ tags: ["DoorActivity"], audiences: [selectCrew("door"), staff] }],

  programme_sessions: [{ tags: ["Programme"], audiences: [eventViewers, staff] }],
  favourite_sessions: [{ tags: ["Favourite"], audiences: [user] }],
  venue_points: [{ tags: ["VenuePoints"], audiences: [participants, staff] }],
  // Positions have their own frames and requests.
  bus_routes: [
    {
      tags: ["BusRoutes"],
      audiences: [participants, selectCrew("bus"), staff],
      watchedValue: watchAllExcept("position")
    },
    ...buildSeatRules({ routeIdColumn: "id", seatColumn: "route_id" }, watchColumns("name", "price_cents"))
  ],
  bus_stops: [
    { tags: ["BusRoutes"], audiences: [participants, selectCrew("bus"), staff] },
    ...buildSeatRules({ routeIdColumn: "route_id", seatColumn: "stop_id" }, wholeRow)
  ],
  location_shares: [
    { tags: ["LocationShares"], audiences: [user], watchedValue: watchAllExcept("position") }
  ],
  message_reports: [{ tags: ["StaffChat"], audiences: [staff] }],
  report_copies: [{ tags: ["StaffChat"], audiences: [staff] }],
  chat_mutes: [
    { tags: ["Chat"], audiences: [user] },
    { tags: ["StaffChat"], audiences: [staff] }
  ]
};
