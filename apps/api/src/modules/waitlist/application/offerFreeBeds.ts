import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { getEventStatus } from "@rueda/shared/rules/eventTime";
import { WAITLIST_HOLD_HOURS } from "@rueda/shared/schemas/waitlist";
import { addHours } from "date-fns/addHours";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { addBookedBeds, lockRoomOption } from "../../events/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { offerTexts } from "../domain/offerTexts.ts";
import { holdFirstEntries } from "../infrastructure/waitlistRepository.ts";

/** Call it in the transaction that frees a bed, so that no other buyer ever sees that bed as free. */
export async function offerFreeBeds(
  transaction: Transaction,
  dependencies: Dependencies,
  roomOptionId: string
): Promise<void> {
  const now = dependencies.clock.now();
  const { roomOption, event } = await lockRoomOption(transaction, roomOptionId);
  if (getEventStatus(event, now) !== "open") return;

  const entries = await holdFirstEntries(
    transaction,
    roomOptionId,
    getRemainingCapacity(roomOption),
    addHours(now, WAITLIST_HOLD_HOURS)
  );
  if (entries.length === 0) return;

  await addBookedBeds(transaction, roomOptionId, entries.length);
  await notifyUsers(transaction, dependencies, {
    userIds: entries.map((entry) => entry.userId),
    target: { kind: "waitlist_offer", eventId: event.id },
    getText: (language) => offerTexts[language]({ eventName: event.name, hours: WAITLIST_HOLD_HOURS })
  });
}
