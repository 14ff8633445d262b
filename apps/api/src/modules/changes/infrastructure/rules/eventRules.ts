import { everyone, selectRelated, selectUsers, selectWhen, staff } from "../audiences.ts";
import { watchColumns, wholeRow, type ChangeRule } from "./changeRule.ts";
import { eventViewers, everyoneUnlessDraft, owner, user } from "./relatedAudiences.ts";

const eventRows = { relatedColumn: "event_id", column: "id" };

export const eventRules: Record<string, ChangeRule[]> = {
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
        selectUsers(
          (row) => `
            select user_id from waitlist_entries
            where room_option_id = ${row}.room_option_id and serial_number > ${row}.serial_number`
        )
      ]
    }
  ]
};
