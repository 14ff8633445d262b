import { getMaxRoleImbalance } from "@rueda/shared/rules/danceRoles";
import type { User } from "@rueda/shared/schemas/accounts";
import type { EventDetail, UpdateEventRequest } from "@rueda/shared/schemas/events";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockEvent, lockEventRoomOptions, requireEvent, updateEvent } from "../../events/index.ts";
import { sumHeldCash } from "../../payments/index.ts";
import { closeWaitlist, offerFreeBeds } from "../../waitlist/index.ts";
import { countUnsettledBookings } from "../infrastructure/eventBookingViews.ts";
import { loadEventDetail } from "./loadEventDetail.ts";
import { applyEventMove } from "./moveEvent.ts";

/** Attendees and collaborators cannot open a draft, so it must have no money or waiting list of theirs. */
async function applyUnpublication(
  transaction: Transaction,
  dependencies: Dependencies,
  eventId: string
): Promise<void> {
  const unsettledBookingCount = await countUnsettledBookings(transaction, eventId);
  const heldCents = await sumHeldCash(transaction, eventId);
  if (unsettledBookingCount > 0 || heldCents > 0) {
    throw new AppError(
      "EVENT_HAS_UNSETTLED_MONEY",
      `event ${eventId} has unsettledBookingCount ${unsettledBookingCount} and heldCents ${heldCents}`
    );
  }
  for (const roomOptionId of await lockEventRoomOptions(transaction, eventId)) {
    await closeWaitlist(transaction, dependencies, roomOptionId);
  }
}

export function changeEvent(
  dependencies: Dependencies,
  { user, eventId, changes }: { user: User; eventId: string; changes: UpdateEventRequest }
): Promise<EventDetail> {
  return runTransaction(dependencies.database, async (transaction) => {
    const previous = await lockEvent(transaction, eventId);
    const event = await updateEvent(transaction, previous, { user, changes });
    await applyEventMove(transaction, dependencies, previous, event);
    if (changes.status === "draft") await applyUnpublication(transaction, dependencies, eventId);
    if (getMaxRoleImbalance(event) !== getMaxRoleImbalance(previous)) {
      await offerFreeBeds(transaction, dependencies, eventId);
    }

    // A move has changed `programmeEndsAt` and `busEndsAt` since `event` was read.
    const savedEvent = await requireEvent(transaction, eventId);
    return loadEventDetail(transaction, savedEvent, { now: dependencies.clock.now(), isStaff: true });
  });
}
