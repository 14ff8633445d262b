import { mapValues } from "es-toolkit";

import type { DanceRole } from "../schemas/danceRoles.ts";
import type { Event, EventDetail } from "../schemas/events.ts";

type RoleSettings = Pick<Event, "asksDanceRole" | "maxRoleImbalance">;
export type RoleAllowance = EventDetail["roleAllowance"];

/** Null when the event does not balance its roles. */
export function getMaxRoleImbalance({ asksDanceRole, maxRoleImbalance }: RoleSettings): number | null {
  return asksDanceRole ? maxRoleImbalance : null;
}

/** The allowance of a user with a hold for `heldRole`. A hold without a role covers either. */
export function addHeldRole(allowance: RoleAllowance, heldRole: DanceRole | null): RoleAllowance {
  return (
    allowance && mapValues(allowance, (count, role) => (role === (heldRole ?? role) ? count + 1 : count))
  );
}

/** The role that `roles` has too many of. A leader and a follower offset each other, and `both` is neutral. */
export function findSurplusRole(allowance: RoleAllowance, roles: (DanceRole | null | undefined)[]) {
  if (!allowance) return undefined;
  const countRole = (countedRole: DanceRole) => roles.filter((role) => role === countedRole).length;
  const leaderSurplus = countRole("leader") - countRole("follower");
  if (leaderSurplus > allowance.leader) return "leader";
  return -leaderSurplus > allowance.follower ? "follower" : undefined;
}
