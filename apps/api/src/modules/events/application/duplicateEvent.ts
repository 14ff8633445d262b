import { randomUUID } from "node:crypto";

import { addDaysToDate, countDaysBetween } from "@rueda/shared/rules/eventTime";
import { eventDatesSchema, type DuplicateEventRequest, type EventDetail } from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";

import { convertZodError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { insertDuty, listCollaborators } from "../infrastructure/dutyRepository.ts";
import { insertEvent, requireEvent } from "../infrastructure/eventRepository.ts";
import { insertExtra, listExtras } from "../infrastructure/extraRepository.ts";
import { insertRoomOption, listRoomOptions } from "../infrastructure/roomOptionRepository.ts";
import { loadEventDetail } from "./readEvents.ts";

/** Creates the next edition as a draft, with the source's options, extras and collaborators and nothing sold. */
export function duplicateEvent(
  { database, clock }: Dependencies,
  { id = randomUUID(), eventId, name, startDate }: DuplicateEventRequest & { eventId: string }
): Promise<EventDetail> {
  return runTransaction(database, async (transaction) => {
    if (id === eventId) throw createIdempotencyError(id);
    const source = await requireEvent(transaction, eventId);
    const offsetDays = countDaysBetween(source.startDate, startDate);
    const dates = eventDatesSchema.safeParse({
      startDate,
      endDate: addDaysToDate(source.endDate, offsetDays),
      lastDueDate: addDaysToDate(source.lastDueDate, offsetDays)
    });
    if (!dates.success) throw convertZodError(dates.error);

    const copy = await insertEvent(transaction, {
      ...omit(source, ["programmeEndsAt", "busEndsAt", "publicationStatus", "cancellationNote", "version"]),
      ...dates.data,
      id,
      name
    });
    if (!copy) {
      const storedCopy = await requireEvent(transaction, id);
      requireSameRequest(storedCopy, { name, startDate });
      return loadEventDetail(transaction, storedCopy, clock.now());
    }

    for (const option of await listRoomOptions(transaction, [eventId])) {
      await insertRoomOption(transaction, { ...option, id: randomUUID(), eventId: copy.id });
    }
    for (const extra of await listExtras(transaction, eventId)) {
      await insertExtra(transaction, {
        ...extra,
        id: randomUUID(),
        eventId: copy.id,
        stock: extra.stock + extra.sold
      });
    }
    for (const collaborator of await listCollaborators(transaction, eventId)) {
      await insertDuty(transaction, { eventId: copy.id, userId: collaborator.id, duty: "cash" });
    }
    return loadEventDetail(transaction, copy, clock.now());
  });
}
