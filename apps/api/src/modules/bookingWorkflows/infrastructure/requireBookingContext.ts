import type { CreateBookingRequest } from "@rueda/shared/schemas/bookings";
import { and, eq, exists, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import {
  events,
  extraInventory,
  extras,
  roomInventory,
  roomOptionColumns,
  roomOptions
} from "../../events/index.ts";
import { waitlistEntries } from "../../waitlist/index.ts";

const selectBookingContext = prepareQuery("select_booking_context", (executor) =>
  executor
    .select({
      roomOption: roomOptionColumns,
      event: events,
      waitlistEntry: {
        id: waitlistEntries.id,
        roomOptionId: waitlistEntries.roomOptionId,
        heldUntil: waitlistEntries.heldUntil
      },
      extra: extras,
      stock: extraInventory.stock,
      isIdTaken: exists(
        executor
          .select()
          .from(bookings)
          .where(eq(bookings.id, sql.placeholder("id")))
      ).mapWith(Boolean)
    })
    .from(roomOptions)
    .innerJoin(roomInventory, eq(roomInventory.roomOptionId, roomOptions.id))
    .innerJoin(events, eq(events.id, roomOptions.eventId))
    .leftJoin(
      waitlistEntries,
      and(eq(waitlistEntries.eventId, events.id), eq(waitlistEntries.userId, sql.placeholder("userId")))
    )
    .leftJoin(extras, eq(extras.eventId, events.id))
    .leftJoin(extraInventory, eq(extraInventory.extraId, extras.id))
    .where(eq(roomOptions.id, sql.placeholder("roomOptionId")))
);

/** Reads everything that decides a user's booking request, in one round trip and without a lock. */
export async function requireBookingContext(
  executor: Executor,
  userId: string,
  { id, roomOptionId }: CreateBookingRequest
) {
  const rows = await selectBookingContext(executor).execute({ id, roomOptionId, userId });
  if (!rows[0]) throw createNotFoundError("room option", roomOptionId);

  const { roomOption, event, waitlistEntry, isIdTaken } = rows[0];
  const eventExtras = rows.flatMap(({ extra, stock }) => (extra ? [{ ...extra, stock: stock ?? 0 }] : []));
  return { roomOption, event, waitlistEntry, isIdTaken, eventExtras };
}

export type BookingContext = Awaited<ReturnType<typeof requireBookingContext>>;
