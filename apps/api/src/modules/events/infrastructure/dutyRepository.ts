import type { PublicProfile, User } from "@rueda/shared/schemas/accounts";
import { and, eq, ne, sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { eventDuties, type EventDuty } from "./tables.ts";

function matchesDuty({ eventId, userId, duty }: EventDuty) {
  return and(eq(eventDuties.eventId, eventId), eq(eventDuties.userId, userId), eq(eventDuties.duty, duty));
}

export async function hasDuty(executor: Executor, eventDuty: EventDuty): Promise<boolean> {
  return (await executor.$count(eventDuties, matchesDuty(eventDuty))) > 0;
}

/** The event's collaborators and crew. */
export async function listDutyHolderIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: eventDuties.userId })
    .from(eventDuties)
    .where(eq(eventDuties.eventId, eventId));
  return rows.map((row) => row.userId);
}

export async function insertDuty(executor: Executor, eventDuty: EventDuty): Promise<void> {
  await executor.insert(eventDuties).values(eventDuty).onConflictDoNothing();
}

export async function deleteDuty(executor: Executor, eventDuty: EventDuty): Promise<void> {
  await executor.delete(eventDuties).where(matchesDuty(eventDuty));
}

export async function deleteUserDuties(executor: Executor, userId: string): Promise<void> {
  await executor.delete(eventDuties).where(eq(eventDuties.userId, userId));
}

export type CollaboratorContact = PublicProfile & Pick<User, "phone">;

/** Of the event in the parameter `eventId`. Omits an assigned user who has since been demoted to attendee. */
export function selectCollaborators(executor: Executor) {
  return executor
    .select({ ...publicProfileColumns, phone: users.phone })
    .from(eventDuties)
    .innerJoin(users, eq(users.id, eventDuties.userId))
    .where(
      and(
        eq(eventDuties.eventId, sql.placeholder("eventId")),
        eq(eventDuties.duty, "cash"),
        ne(users.role, "attendee")
      )
    )
    .orderBy(users.name);
}

const selectCollaboratorContacts = prepareQuery("select_collaborators", selectCollaborators);

export function listCollaboratorContacts(
  executor: Executor,
  eventId: string
): Promise<CollaboratorContact[]> {
  return selectCollaboratorContacts(executor).execute({ eventId });
}

export async function listCollaborators(executor: Executor, eventId: string): Promise<PublicProfile[]> {
  return (await listCollaboratorContacts(executor, eventId)).map((contact) => omit(contact, ["phone"]));
}

export async function findCollaborator(
  executor: Executor,
  eventId: string,
  userId: string
): Promise<PublicProfile | undefined> {
  return (await listCollaborators(executor, eventId)).find((collaborator) => collaborator.id === userId);
}
