import { hasHubClosed } from "@rueda/shared/rules/eventTime";
import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { CrewAssignment } from "@rueda/shared/schemas/crew";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { listUserCrewDuties } from "../infrastructure/crewRepository.ts";
import { deleteDuty } from "../infrastructure/dutyRepository.ts";
import type { EventDuty } from "../infrastructure/tables.ts";
import { addEventStatus } from "./readEvents.ts";

/** Omits drafts, cancelled events and events whose hub has closed. */
export async function listCrewAssignments(
  { database, clock }: Dependencies,
  userId: string
): Promise<CrewAssignment[]> {
  const now = clock.now();
  const duties = await listUserCrewDuties(database, userId);
  return duties
    .map(({ event, duty }) => ({ event: addEventStatus(event, now), duty }))
    .filter(({ event }) => isEventScheduled(event) && !hasHubClosed(event, now));
}

export function removeCrewMember({ database }: Dependencies, eventDuty: EventDuty): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteDuty(transaction, eventDuty);
    await publishAccessChange(transaction, eventDuty.userId);
  });
}
