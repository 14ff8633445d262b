import type { User } from "@rueda/shared/schemas/accounts";
import type { CrewDuty } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { findCollaborator, hasDuty, insertDuty } from "../infrastructure/dutyRepository.ts";
import { requireEvent } from "../infrastructure/eventRepository.ts";
import type { EventDuty } from "../infrastructure/tables.ts";

export async function assignDuty({ database }: Dependencies, eventDuty: EventDuty): Promise<void> {
  await requireEvent(database, eventDuty.eventId);
  const user = await findUser(database, eventDuty.userId);
  if (!user) throw createNotFoundError("user", eventDuty.userId);
  if (eventDuty.duty === "cash" && user.role === "attendee") {
    throw new AppError("USER_NOT_COLLABORATOR", `user ${user.id} has role attendee and cannot collect cash`);
  }
  await insertDuty(database, eventDuty);
}

/** Passes for staff and for a user who has `duty` at the event. */
export async function requireCrewAccess(
  executor: Executor,
  user: User,
  eventId: string,
  duty: CrewDuty
): Promise<void> {
  if (user.role === "staff" || (await hasDuty(executor, { eventId, userId: user.id, duty }))) return;
  throw new AppError("FORBIDDEN", `user ${user.id} does not have duty ${duty} at event ${eventId}`);
}

/** Passes for a user who may record cash for the event. Staff must be assigned too. */
export async function requireCashDuty(executor: Executor, user: User, eventId: string): Promise<void> {
  if (await findCollaborator(executor, eventId, user.id)) return;
  throw new AppError("FORBIDDEN", `user ${user.id} does not have duty cash at event ${eventId}`);
}
