import type { BusStop } from "@rueda/shared/schemas/bus";
import { and, eq, exists, gte, inArray, lt, sql, type SQL } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { bookingBusSeats as seats } from "../../bookings/index.ts";
import { busStops } from "../../busSchedule/index.ts";
import type { ReminderWindow } from "../domain/reminderWindow.ts";

export async function listPassengerBookingIds(executor: Executor, stopIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({ bookingId: seats.bookingId })
    .from(seats)
    .where(inArray(seats.stopId, stopIds));
  return rows.map((row) => row.bookingId);
}

function isReminderPending(today: string): SQL {
  return sql`${seats.reminderDate} is distinct from ${today}`;
}

export function listStopsToRemind(
  executor: Executor,
  eventId: string,
  { today, startTime, endTime }: ReminderWindow
): Promise<BusStop[]> {
  const pendingSeats = executor
    .select()
    .from(seats)
    .where(and(eq(seats.stopId, busStops.id), isReminderPending(today)));
  return executor
    .select()
    .from(busStops)
    .where(
      and(
        eq(busStops.eventId, eventId),
        gte(busStops.time, startTime),
        lt(busStops.time, endTime),
        exists(pendingSeats)
      )
    );
}

/** Returns the booking ids of the seats that this call marked, so that concurrent jobs remind each once. */
export async function claimSeatReminders(
  transaction: Transaction,
  stopId: string,
  today: string
): Promise<string[]> {
  const rows = await transaction
    .update(seats)
    .set({ reminderDate: today })
    .where(and(eq(seats.stopId, stopId), isReminderPending(today)))
    .returning({ bookingId: seats.bookingId });
  return rows.map((row) => row.bookingId);
}
