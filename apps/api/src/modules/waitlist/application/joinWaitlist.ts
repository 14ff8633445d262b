import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { User } from "@rueda/shared/schemas/accounts";
import type { OwnWaitlistEntry } from "@rueda/shared/schemas/waitlist";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findActiveBooking } from "../../bookings/index.ts";
import { lockRoomOption, requireOpenEvent } from "../../events/index.ts";
import { insertWaitlistRow } from "../infrastructure/waitlistRepository.ts";
import { listOwnEntries } from "../infrastructure/waitlistViews.ts";

/** Joining the same list again keeps the user's position. */
export async function joinWaitlist(
  { database, clock }: Dependencies,
  { user, roomOptionId }: { user: User; roomOptionId: string }
): Promise<OwnWaitlistEntry> {
  const now = clock.now();
  await runTransaction(database, async (transaction) => {
    const { roomOption, event } = await lockRoomOption(transaction, roomOptionId);
    requireOpenEvent(event, now);
    if (getRemainingCapacity(roomOption) > 0)
      throw new AppError("ROOM_NOT_FULL", `room option ${roomOptionId} has a free place`);
    if (await findActiveBooking(transaction, event.id, user.id)) {
      throw new AppError(
        "ALREADY_BOOKED",
        `user ${user.id} already has an active booking for event ${event.id}`
      );
    }
    await insertWaitlistRow(transaction, {
      userId: user.id,
      eventId: event.id,
      roomOptionId,
      createdAt: now.toISOString()
    });
  });

  const entry = (await listOwnEntries(database, user.id)).find(
    (candidate) => candidate.roomOptionId === roomOptionId
  );
  if (!entry)
    throw new AppError("ALREADY_WAITING", `user ${user.id} is waiting for another room option of the event`);
  return entry;
}
