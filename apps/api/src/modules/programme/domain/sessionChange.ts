import { hasSessionEnded, normalizeLabel } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

export interface SessionChange {
  previous: ProgrammeSession;
  /** Null for a deletion. */
  current: ProgrammeSession | null;
}

/** True for a deletion, a new `start` or a new `room`, unless the change concerns only the past. */
export function isNotifiableChange({ previous, current }: SessionChange, now: Date): boolean {
  if (!current) return !hasSessionEnded(previous, now);
  if (hasSessionEnded(previous, now) && hasSessionEnded(current, now)) return false;
  return current.start !== previous.start || normalizeLabel(current.room) !== normalizeLabel(previous.room);
}
