import type { User } from "@rueda/shared/schemas/accounts";
import { resourceTags, type Changes, type ResourceTag } from "@rueda/shared/schemas/changes";
import { union } from "es-toolkit";

import type { Dependencies } from "../../../dependencies.ts";
import { formatCursor, parseCursor } from "../domain/changeCursor.ts";
import { decodeTagMask } from "../domain/tagMask.ts";
import { getAccountAudiences } from "../infrastructure/audienceRepository.ts";
import { loadSnapshot, loadUserChanges } from "../infrastructure/changeRepository.ts";
import { listEmptyTags, personalTags } from "../infrastructure/listEmptyTags.ts";
import { hasLocalDateChanged } from "./hasLocalDateChanged.ts";

/** The resources with a value that is derived from the current date. */
const dateDependentTags: ResourceTag[] = ["Booking", "Crew", "Event", "Transfer", "Waitlist"];

interface ChangesInput {
  user: User;
  cursorText: string | undefined;
  /** Also reports an event whose number of places left has changed. */
  includesAvailability?: boolean;
}

async function issueFirstCursor({ database, clock }: Dependencies): Promise<string> {
  return formatCursor({ issuedAtMs: clock.now().getTime(), ...(await loadSnapshot(database)) });
}

/** What `readChanges` returns without a cursor, for an account that has just been created. */
export async function readNewAccountChanges(dependencies: Dependencies): Promise<Changes> {
  return { tags: [], cursor: await issueFirstCursor(dependencies), emptyTags: personalTags };
}

/**
 * The resources that have changed for `user` since `cursorText` was issued. Without `cursorText`, it only
 * issues the first cursor. A cursor that cannot be used reports every resource.
 */
export async function readChanges(
  dependencies: Dependencies,
  { user, cursorText, includesAvailability = false }: ChangesInput
): Promise<Changes> {
  const { database, clock } = dependencies;
  if (cursorText === undefined) {
    const cursor = await issueFirstCursor(dependencies);
    return { tags: [], cursor, emptyTags: await listEmptyTags(database, user.id) };
  }

  const now = clock.now();
  const previous = parseCursor(cursorText, now);
  const accountAudiences = [...getAccountAudiences(user), ...(includesAvailability ? ["availability"] : [])];
  const { tagMask, ...snapshot } = await loadUserChanges(
    database,
    { userId: user.id, accountAudiences },
    previous
  );
  const cursor = formatCursor({ ...snapshot, issuedAtMs: now.getTime() });

  if (
    previous?.installationId !== snapshot.installationId ||
    previous.nextTransactionId > snapshot.nextTransactionId
  ) {
    return { tags: [...resourceTags], cursor };
  }
  const tags = decodeTagMask(tagMask);
  const isNewDay = await hasLocalDateChanged(database, previous.issuedAtMs, now);
  return { tags: isNewDay ? union(tags, dateDependentTags) : tags, cursor };
}
