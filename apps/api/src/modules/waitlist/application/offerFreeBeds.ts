import { getEventStatus } from "@rueda/shared/rules/eventTime";
import { WAITLIST_HOLD_HOURS } from "@rueda/shared/schemas/waitlist";
import { addHours } from "date-fns/addHours";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { moveInventory } from "../../bookings/index.ts";
import { listRoomOptions, lockEventRoomOptions, requireEvent } from "../../events/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { offerTexts } from "../domain/offerTexts.ts";
import { selectOffers } from "../domain/selectOffers.ts";
import { holdEntries, listOfferCandidates } from "../infrastructure/waitlistRepository.ts";
import { loadRoleAllowance } from "./loadRoleAllowance.ts";

/**
 * Call it in the transaction that frees a bed or changes the roles, so that no other buyer takes that bed.
 * Roles span all options, so a caller that first moves a counter must precede that with `lockEventRoomOptions`.
 */
export async function offerFreeBeds(
  transaction: Transaction,
  dependencies: Dependencies,
  eventId: string
): Promise<void> {
  const now = dependencies.clock.now();
  await lockEventRoomOptions(transaction, eventId);
  const waitingEntries = await listOfferCandidates(transaction, eventId);
  if (waitingEntries.length === 0) return;
  const event = await requireEvent(transaction, eventId);
  if (getEventStatus(event, now) !== "open") return;

  const roomOptions = await listRoomOptions(transaction, [eventId]);
  const entries = selectOffers(waitingEntries, roomOptions, await loadRoleAllowance(transaction, event));
  if (entries.length === 0) return;

  await holdEntries(transaction, entries, addHours(now, WAITLIST_HOLD_HOURS));
  await moveInventory(transaction, { reserve: entries });
  await notifyUsers(transaction, dependencies, {
    userIds: entries.map((entry) => entry.userId),
    target: { kind: "waitlist_offer", eventId },
    getText: (language) => offerTexts[language]({ eventName: event.name, hours: WAITLIST_HOLD_HOURS })
  });
}
