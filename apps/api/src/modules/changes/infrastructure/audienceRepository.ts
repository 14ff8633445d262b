import type { User } from "@rueda/shared/schemas/accounts";
import { and, eq, inArray, sql, type Placeholder } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { bookings, isConfirmedBooking } from "../../bookings/index.ts";
import { eventDuties } from "../../events/index.ts";

const PARTICIPANTS_PREFIX = "participants:";

const participantAudience = sql<string>`${PARTICIPANTS_PREFIX}::text || ${bookings.eventId}`;
const crewAudience = sql<string>`${eventDuties.duty} || ':' || ${eventDuties.eventId}`;

/** The audiences that `user` belongs to at any event. */
export function getAccountAudiences(user: User): string[] {
  return ["everyone", `user:${user.id}`, ...(user.role === "staff" ? ["staff"] : [])];
}

/** The audiences that the user belongs to through a booking or a duty. */
export function selectEventAudiences(executor: Executor, userId: Placeholder) {
  return executor
    .select({ audience: participantAudience })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isConfirmedBooking))
    .unionAll(
      executor.select({ audience: crewAudience }).from(eventDuties).where(eq(eventDuties.userId, userId))
    );
}

const selectCrewMembers = prepareQuery("select_crew_members", (executor) =>
  executor
    .select({ userId: eventDuties.userId })
    .from(eventDuties)
    .where(sql`${crewAudience} = any(${sql.placeholder("audiences")})`)
);

function listParticipants(executor: Executor, eventIds: string[]) {
  return executor
    .select({ userId: bookings.userId })
    .from(bookings)
    .where(and(inArray(bookings.eventId, eventIds), isConfirmedBooking));
}

/** The inverse of `selectEventAudiences`. */
export async function listEventAudienceUserIds(executor: Executor, audiences: string[]): Promise<string[]> {
  const eventIds = audiences
    .filter((audience) => audience.startsWith(PARTICIPANTS_PREFIX))
    .map((audience) => audience.slice(PARTICIPANTS_PREFIX.length));
  const participants = eventIds.length > 0 ? await listParticipants(executor, eventIds) : [];
  const crewMembers = await selectCrewMembers(executor).execute({ audiences });
  return [...participants, ...crewMembers].map((member) => member.userId);
}
