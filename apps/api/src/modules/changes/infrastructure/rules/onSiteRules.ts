import { participants, selectCrew, selectRelated, selectWhen, staff, type RowSql } from "../audiences.ts";
import { watchAllExcept, watchColumns, wholeRow, type ChangeRule } from "./changeRule.ts";
import { bookingOwner, busCrewAndStaff, eventViewers, user } from "./relatedAudiences.ts";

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

export const onSiteRules: Record<string, ChangeRule[]> = {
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
