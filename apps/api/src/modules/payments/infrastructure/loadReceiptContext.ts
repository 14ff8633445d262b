import { eq, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { users } from "../../accounts/index.ts";
import { bookings, hasBusSeatsColumn } from "../../bookings/index.ts";
import { events, roomOptions } from "../../events/index.ts";
import { organiserSettings } from "../../organiser/index.ts";

const selectReceiptContext = prepareQuery("select_receipt_context", (executor) =>
  executor
    .select({
      attendeeName: users.name,
      eventName: events.name,
      timeZone: events.timeZone,
      optionName: roomOptions.name,
      organiserAddress: organiserSettings.address,
      vatPercent: organiserSettings.vatPercent,
      hasBusSeats: hasBusSeatsColumn
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
    .leftJoin(organiserSettings, sql`true`)
    .where(eq(bookings.id, sql.placeholder("bookingId")))
);

/** The values that a receipt prints besides those of its payment and its booking. */
export async function loadReceiptContext(executor: Executor, bookingId: string) {
  return getSingleRow(await selectReceiptContext(executor).execute({ bookingId }));
}
