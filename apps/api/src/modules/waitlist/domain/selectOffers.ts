import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { RoleAllowance } from "@rueda/shared/rules/danceRoles";

import type { RoomOptionRow } from "../../events/index.ts";
import type { WaitlistRow } from "../infrastructure/tables.ts";

/** The entries that get a bed, in list order. An entry whose role has no allowance keeps its position. */
export function selectOffers(
  waitingEntries: WaitlistRow[],
  roomOptions: RoomOptionRow[],
  roleAllowance: RoleAllowance
): WaitlistRow[] {
  const freeBedCounts = new Map(roomOptions.map((option) => [option.id, getRemainingCapacity(option)]));
  const allowance = { leader: Infinity, follower: Infinity, both: Infinity, ...roleAllowance };

  const offers: WaitlistRow[] = [];
  for (const entry of waitingEntries) {
    const freeBedCount = freeBedCounts.get(entry.roomOptionId) ?? 0;
    const role = entry.danceRole ?? "both";
    if (freeBedCount === 0 || allowance[role] === 0) continue;
    freeBedCounts.set(entry.roomOptionId, freeBedCount - 1);
    allowance[role] -= 1;
    offers.push(entry);
  }
  return offers;
}
