import type { User } from "@rueda/shared/schemas/accounts";
import type { CreateEventRequest, EventDetail } from "@rueda/shared/schemas/events";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishPhoto } from "../../photos/index.ts";
import { insertEvent } from "../infrastructure/eventRepository.ts";
import { loadEventDetail } from "./readEvents.ts";

export function createEvent(
  { database, clock }: Dependencies,
  { user, fields }: { user: User; fields: CreateEventRequest }
): Promise<EventDetail> {
  return runTransaction(database, async (transaction) => {
    if (fields.coverPhotoUrl) await publishPhoto(transaction, user.id, fields.coverPhotoUrl, "cover");
    return loadEventDetail(transaction, await insertEvent(transaction, fields), clock.now());
  });
}
