import { randomUUID } from "node:crypto";

import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { User } from "@rueda/shared/schemas/accounts";
import type { OwnWaitlistEntry } from "@rueda/shared/schemas/waitlist";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError } from "../../../idempotency.ts";
import { requireActiveUser } from "../../accounts/index.ts";
import { findActiveBooking } from "../../bookings/index.ts";
import { lockRoomOption, requireOpenEvent, requireOptionOnSale } from "../../events/index.ts";
import { insertWaitlistRow } from "../infrastructure/waitlistRepository.ts";
import { listOwnEntries } from "../infrastructure/waitlistViews.ts";

async function findOwnEntry(transaction: Transaction, userId: string, eventId: string) {
  return (await listOwnEntries(transaction, userId)).find((entry) => entry.eventId === eventId);
}

/** Joining the same list again returns the existing entry, which keeps its position. */
export function joinWaitlist(
  { database, clock }: Dependencies,
  { id = randomUUID(), user, roomOptionId }: { id?: string; user: User; roomOptionId: string }
): Promise<OwnWaitlistEntry> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await requireActiveUser(transaction, user.id);
    const { roomOption, event } = await lockRoomOption(transaction, roomOptionId);
    const existingEntry = await findOwnEntry(transaction, user.id, event.id);
    if (existingEntry?.roomOptionId === roomOptionId) return existingEntry;

    requireOpenEvent(event, now);
    requireOptionOnSale(roomOption);
    if (getRemainingCapacity(roomOption) > 0) {
      throw new AppError("ROOM_NOT_FULL", `room option ${roomOptionId} has remaining capacity`);
    }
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
