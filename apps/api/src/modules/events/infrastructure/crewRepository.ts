import type { CrewMember } from "@rueda/shared/schemas/crew";
import { crewDuties, type CrewDuty } from "@rueda/shared/schemas/events";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { eventDuties, events } from "./tables.ts";

const isCrewDuty = inArray(eventDuties.duty, crewDuties);

/** The `duty` column of rows that satisfy `isCrewDuty`. */
const crewDuty = sql<CrewDuty>`${eventDuties.duty}`;

export function listCrewMembers(executor: Executor, eventId: string): Promise<CrewMember[]> {
  return executor
    .select({ user: publicProfileColumns, duty: crewDuty })
    .from(eventDuties)
    .innerJoin(users, eq(users.id, eventDuties.userId))
    .where(and(eq(eventDuties.eventId, eventId), isCrewDuty))
    .orderBy(users.name);
}

export function listUserCrewDuties(executor: Executor, userId: string) {
  return executor
    .select({ event: events, duty: crewDuty })
    .from(eventDuties)
    .innerJoin(events, eq(events.id, eventDuties.eventId))
    .where(and(eq(eventDuties.userId, userId), isCrewDuty))
    .orderBy(events.startDate, eventDuties.duty);
}
