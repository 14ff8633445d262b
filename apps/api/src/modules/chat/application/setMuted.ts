import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { findUser } from "../../accounts/index.ts";
import { requireEvent } from "../../events/index.ts";
import { deleteMutes, insertMute } from "../infrastructure/muteRepository.ts";
import { chatsChangedSignal } from "../infrastructure/signals.ts";

/** A muted user still reads the event chat and writes in the admin chat. */
export async function setMuted(
  { database }: Dependencies,
  { eventId, userId, isMuted }: { eventId: string; userId: string; isMuted: boolean }
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await requireEvent(transaction, eventId);
    const user = await findUser(transaction, userId);
    if (!user) throw createNotFoundError("user", userId);
    if (isMuted && user.role === "staff")
      throw new AppError("FORBIDDEN", `user ${userId} has role staff and cannot be muted`);

    if (isMuted) await insertMute(transaction, eventId, userId);
    else await deleteMutes(transaction, userId, eventId);
    await publishSignal(transaction, chatsChangedSignal, { eventId, userId });
  });
}
