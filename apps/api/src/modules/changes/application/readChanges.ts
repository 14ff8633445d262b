import type { User } from "@rueda/shared/schemas/accounts";
import { resourceTags, type Changes, type ResourceTag } from "@rueda/shared/schemas/changes";
import { union } from "es-toolkit";

import type { Dependencies } from "../../../dependencies.ts";
import { formatCursor, parseCursor } from "../domain/changeCursor.ts";
import { loadUserChanges } from "../infrastructure/changeRepository.ts";
import { hasLocalDateChanged } from "./hasLocalDateChanged.ts";

/** The resources with a value that is derived from the current date. */
const dateDependentTags: ResourceTag[] = ["Booking", "Crew", "Event", "Transfer", "Waitlist"];

/**
 * The resources that have changed for `user` since `cursorText` was issued. Without `cursorText`, it only
 * issues the first cursor. A cursor that cannot be used reports every resource.
 */
export async function readChanges(
  { database, clock }: Dependencies,
  user: User,
  cursorText: string | undefined
): Promise<Changes> {
  const now = clock.now();
  const previous = parseCursor(cursorText ?? "", now);
  const { tags, ...snapshot } = await loadUserChanges(database, user, previous);
  const cursor = formatCursor({ ...snapshot, issuedAtMs: now.getTime() });

  if (cursorText === undefined) return { tags: [], cursor };
  if (
    previous?.installationId !== snapshot.installationId ||
    previous.nextTransactionId > snapshot.nextTransactionId
  ) {
    return { tags: [...resourceTags], cursor };
  }
  const isNewDay = await hasLocalDateChanged(database, previous.issuedAtMs, now);
  return { tags: isNewDay ? union(tags, dateDependentTags) : tags, cursor };
}
