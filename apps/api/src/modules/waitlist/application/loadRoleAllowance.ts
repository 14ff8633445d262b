import { getMaxRoleImbalance, type RoleAllowance } from "@rueda/shared/rules/danceRoles";

import type { Executor } from "../../../database/connection.ts";
import type { EventRow } from "../../events/index.ts";
import { countDanceRoles } from "../infrastructure/countDanceRoles.ts";

/**
 * A hold uses its role's allowance, but adds to the other role's only once it is booked. A caller that acts
 * on the result holds the locks of `lockEventRoomOptions`.
 */
export async function loadRoleAllowance(
  executor: Executor,
  event: EventRow,
  excludedBookingIds?: string[]
): Promise<RoleAllowance> {
  const maxImbalance = getMaxRoleImbalance(event);
  if (maxImbalance === null) return null;

  const { leader, follower } = await countDanceRoles(executor, event.id, excludedBookingIds);
  const leaderSurplus = leader.bookedCount - follower.bookedCount;
  return {
    leader: Math.max(0, maxImbalance - leaderSurplus - leader.heldCount),
    follower: Math.max(0, maxImbalance + leaderSurplus - follower.heldCount)
  };
}
