import { isEqual } from "es-toolkit";

import { requireExpectedVersion } from "./preconditions.ts";

/**
 * Returns `stored` with `fields` and its next version. An edit that changes nothing, such as the retry
 * after a lost response, returns `stored` for any `expectedVersion`. Call it under the record's lock.
 */
export function applyVersionedEdit<Stored extends { version: number }>(
  stored: Stored,
  fields: NoInfer<Partial<Stored>>,
  expectedVersion?: number
): Stored {
  const edited = { ...stored, ...fields };
  if (isEqual(edited, stored)) return stored;
  requireExpectedVersion(stored.version, expectedVersion);
  return { ...edited, version: stored.version + 1 };
}
