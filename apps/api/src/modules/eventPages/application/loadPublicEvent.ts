import type { Dependencies } from "../../../dependencies.ts";
import { getEvent } from "../../eventWorkflows/index.ts";
import { findPhoto, getPhotoId } from "../../photos/index.ts";
import { listSessions } from "../../programme/index.ts";
import type { PublicEvent } from "../domain/publicEvent.ts";

/** Rejects with `NOT_FOUND` for a draft. */
export async function loadPublicEvent(dependencies: Dependencies, eventId: string): Promise<PublicEvent> {
  const { database } = dependencies;
  const event = await getEvent(dependencies, { user: undefined, eventId });
  return {
    event,
    poster: event.coverPhotoUrl ? await findPhoto(database, getPhotoId(event.coverPhotoUrl)) : undefined,
    sessions: event.status === "cancelled" ? [] : await listSessions(database, eventId)
  };
}
