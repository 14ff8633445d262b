import { sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import type { NoticeBooking } from "../../notifications/index.ts";
import { bookings } from "./tables.ts";

export function listNoticeBookings(executor: Executor, bookingIds: string[]): Promise<NoticeBooking[]> {
  const { id, userId, bookedBy, origin, isAttendeeRegistered } = bookings;
  return executor
    .select({ id, userId, bookedBy, origin, isAttendeeRegistered })
    .from(bookings)
    .where(sql`${id} = any(${sql.param(bookingIds)})`)
    .orderBy(bookings.serialNumber);
}
