import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type { CreateEventRequest } from "@rueda/shared/schemas/events";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { publishPhoto } from "../../photos/index.ts";
import { insertEvent, requireEvent } from "../infrastructure/eventRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

export function createEvent(
  { database }: Dependencies,
  { user, fields }: { user: User; fields: CreateEventRequest }
): Promise<EventRow> {
  return runTransaction(database, async (transaction) => {
    if (fields.coverPhotoUrl) await publishPhoto(transaction, user.id, fields.coverPhotoUrl, "cover");
    const { id = randomUUID() } = fields;
    const event =
      (await insertEvent(transaction, { ...fields, id })) ?? (await requireEvent(transaction, id));
    requireSameRequest(event, fields);
    return event;
  });
}
