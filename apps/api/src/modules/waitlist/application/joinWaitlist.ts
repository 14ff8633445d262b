import { randomUUID } from "node:crypto";

import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { findSurplusRole, getMaxRoleImbalance } from "@rueda/shared/rules/danceRoles";
import type { User } from "@rueda/shared/schemas/accounts";
import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import type { JoinWaitlistRequest, OwnWaitlistEntry } from "@rueda/shared/schemas/waitlist";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError } from "../../../idempotency.ts";
import { requireActiveUser } from "../../accounts/index.ts";
import { findActiveBooking } from "../../bookings/index.ts";
import {
  lockEventRoomOptions,
  lockRoomOption,
  requireOpenEvent,
  requireOptionOnSale,
  requireRoomOption,
  type EventRow,
  type RoomOptionRow
} from "../../events/index.ts";
import { insertWaitlistRow } from "../infrastructure/waitlistRepository.ts";
import { listOwnEntries } from "../infrastructure/waitlistViews.ts";
import { loadRoleAllowance } from "./loadRoleAllowance.ts";

async function findOwnEntry(transaction: Transaction, userId: string, eventId: string) {
  return (await listOwnEntries(transaction, userId)).find((entry) => entry.eventId === eventId);
}

/** Locks the option's counter, and those of the other options when the role balance depends on them. */
async function lockAvailability(transaction: Transaction, roomOptionId: string) {
  const { event } = await requireRoomOption(transaction, roomOptionId);
  if (getMaxRoleImbalance(event) !== null) await lockEventRoomOptions(transaction, event.id);
  return lockRoomOption(transaction, roomOptionId);
}

async function requireUnbookableOption(
  transaction: Transaction,
  event: EventRow,
  roomOption: RoomOptionRow,
  danceRole: DanceRole | undefined
): Promise<void> {
  const allowance = await loadRoleAllowance(transaction, event);
  if (allowance && !danceRole)
    throw new AppError("DANCE_ROLE_REQUIRED", `event ${event.id} requires danceRole`);
  if (getRemainingCapacity(roomOption) > 0 && !findSurplusRole(allowance, [danceRole])) {
    throw new AppError("ROOM_NOT_FULL", `room option ${roomOption.id} has remaining capacity`);
  }
}

/** Joining the same list again returns the existing entry, which keeps its position. */
export function joinWaitlist(
  { database, clock }: Dependencies,
  {
    id = randomUUID(),
    user,
    roomOptionId,
    danceRole
  }: JoinWaitlistRequest & { user: User; roomOptionId: string }
): Promise<OwnWaitlistEntry> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await requireActiveUser(transaction, user.id);
    const { roomOption, event } = await lockAvailability(transaction, roomOptionId);
    const existingEntry = await findOwnEntry(transaction, user.id, event.id);
    if (existingEntry?.roomOptionId === roomOptionId) return existingEntry;

    requireOpenEvent(event, now);
    requireOptionOnSale(roomOption);
    await requireUnbookableOption(transaction, event, roomOption, danceRole);
    if (await findActiveBooking(transaction, event.id, user.id)) {
      throw new AppError(
        "ALREADY_BOOKED",
        `user ${user.id} already has an active booking for event ${event.id}`
      );
    }

    await insertWaitlistRow(transaction, {
      id,
      userId: user.id,
      eventId: event.id,
      roomOptionId,
      danceRole: event.asksDanceRole ? danceRole : null,
      createdAt: now.toISOString()
    });
    const entry = await findOwnEntry(transaction, user.id, event.id);
    if (!entry) throw createIdempotencyError(id);
    if (entry.roomOptionId !== roomOptionId) {
      throw new AppError(
        "ALREADY_WAITING",
        `user ${user.id} is waiting for another room option of the event`
      );
    }
    return entry;
  });
}
