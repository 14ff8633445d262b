import type { Language } from "@rueda/shared/schemas/fields";
import { keyBy, memoize } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { EventRow } from "../../events/index.ts";
import { notifyUsers, type NotificationRequest } from "../../notifications/index.ts";
import { createChangeFormatter } from "../domain/createChangeFormatter.ts";
import { isNotifiableChange, type SessionChange } from "../domain/sessionChange.ts";
import { groupUsersByFavourites } from "../infrastructure/favouriteRepository.ts";

/** Sends each user one notification about their favourites. Call it before a deletion, which removes them. */
export async function notifySessionChanges(
  transaction: Transaction,
  dependencies: Dependencies,
  event: EventRow,
  allChanges: SessionChange[]
): Promise<void> {
  const now = dependencies.clock.now();
  const changes = allChanges.filter((change) => isNotifiableChange(change, now));
  if (changes.length === 0) return;

  const changesById = keyBy(changes, (change) => change.previous.id);
  const getFormatter = memoize((language: Language) => createChangeFormatter(language, event.timeZone));
  const groups = await groupUsersByFavourites(transaction, event.id, Object.keys(changesById));

  // Users with the same favourites share a text, and so a push job.
  const requests = groups.map(({ userIds, sessionIds }): NotificationRequest => ({
    userIds,
    target: { kind: "programme_changed", eventId: event.id },
    getText: (language) => getFormatter(language)(sessionIds.flatMap((id) => changesById[id] ?? []))
  }));
  await notifyUsers(transaction, dependencies, ...requests);
}
