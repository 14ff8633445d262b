import type { User } from "@rueda/shared/schemas/accounts";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  addBookedBeds,
  lockEventRoomOptions,
  lockRoomOption,
  requireEvent,
  type EventRow
} from "../../events/index.ts";
import {
  notifyUsers,
  type NotificationRequest,
  type NotificationTemplates
} from "../../notifications/index.ts";
import { entryRemovedTexts, waitlistClosedTexts } from "../domain/entryEndTexts.ts";
import type { WaitlistRow } from "../infrastructure/tables.ts";
import { deleteOptionWaitlistRows, findWaitlistRow } from "../infrastructure/waitlistRepository.ts";
import { removeWaitlistEntry } from "./removeWaitlistEntry.ts";

/** Each text receives the event's name. */
type EntryEndTexts = NotificationTemplates<string>;

function buildNotification(
  entries: WaitlistRow[],
  event: EventRow,
  texts: EntryEndTexts
): NotificationRequest {
  return {
    userIds: entries.map((entry) => entry.userId),
    target: { kind: "waitlist_ended", eventId: event.id },
    getText: (language) => texts[language](event.name)
  };
}

/** Removes the entry and notifies its user, unless the user has booked or left since `entry` was read. */
export async function endWaitlistEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  entry: WaitlistRow,
  texts: EntryEndTexts
): Promise<void> {
  await lockEventRoomOptions(transaction, entry.eventId);
  if (!(await findWaitlistRow(transaction, entry.id))) return;
  await removeWaitlistEntry(transaction, dependencies, entry);
  const event = await requireEvent(transaction, entry.eventId);
  await notifyUsers(transaction, dependencies, buildNotification([entry], event, texts));
}

/** Removes every entry of the option, releases their held beds and notifies their users. */
export async function closeWaitlist(
  transaction: Transaction,
  dependencies: Dependencies,
  roomOptionId: string,
  texts: EntryEndTexts = waitlistClosedTexts
): Promise<void> {
  const { event } = await lockRoomOption(transaction, roomOptionId);
  const entries = await deleteOptionWaitlistRows(transaction, roomOptionId);
  const heldBedCount = entries.filter((entry) => entry.heldUntil !== null).length;
  await addBookedBeds(transaction, roomOptionId, -heldBedCount);
  await notifyUsers(transaction, dependencies, buildNotification(entries, event, texts));
}

/** `user` is the entry's own user, or staff. */
export function leaveWaitlist(
  dependencies: Dependencies,
  { user, entryId }: { user: User; entryId: string }
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const entry = await findWaitlistRow(transaction, entryId);
    if (entry?.userId === user.id) return removeWaitlistEntry(transaction, dependencies, entry);
    if (!entry || user.role !== "staff") throw createNotFoundError("waitlist entry", entryId);
    return endWaitlistEntry(transaction, dependencies, entry, entryRemovedTexts);
  });
}
