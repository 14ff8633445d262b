import type { ReadCursor } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { advanceStaffReadSequence } from "../infrastructure/adminChatRepository.ts";
import { advanceReadCursors } from "../infrastructure/readCursorRepository.ts";
import { chatsChangedSignal, readSignal } from "../infrastructure/signals.ts";

/** Two cursors tell every sender how far someone else has read: at most one of them is the sender's own. */
export function getTwoFurthestCursors(cursors: ReadCursor[]): ReadCursor[] {
  return cursors.toSorted((left, right) => right.sequence - left.sequence).slice(0, 2);
}

/** `cursors` belong to distinct members of the channel. */
export async function recordReads(
  { database }: Dependencies,
  { channel, cursors }: { channel: string; cursors: ReadCursor[] }
): Promise<void> {
  const { eventId, attendeeId } = parseChannel(channel);
  await runTransaction(database, async (transaction) => {
    const furthestCursors = getTwoFurthestCursors(await advanceReadCursors(transaction, channel, cursors));
    if (furthestCursors.length === 0) return;
    await publishSignal(transaction, readSignal, { channel, cursors: furthestCursors });

    const staffCursor = attendeeId && furthestCursors.find(({ userId }) => userId !== attendeeId);
    if (!staffCursor) return;
    await advanceStaffReadSequence(transaction, channel, staffCursor.sequence);
    await publishSignal(transaction, chatsChangedSignal, { eventId });
  });
}
