import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";

import { requireData } from "../client/ApiClient.ts";
import type { UserClient } from "../client/UserClient.ts";
import type { AdjustableClock } from "../fakes/AdjustableClock.ts";
import type { SeededAccounts } from "./seedAccounts.ts";
import type { SeededEvents } from "./seedEvents.ts";

export interface SeedContext extends SeededAccounts, SeededEvents {
  now: Date;
  /** Shows `now` when a step starts. A step moves it back to write history. */
  clock: AdjustableClock;
}

export async function getSeededBooking(dancer: UserClient, event: Event): Promise<Booking> {
  const bookings = await requireData(dancer.get<Booking[]>("/me/bookings"));
  const booking = bookings.find((candidate) => candidate.eventId === event.id);
  if (!booking) throw new Error(`user ${dancer.user.email} has no booking for event "${event.name}"`);
  return booking;
}
