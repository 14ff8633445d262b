import { randomUUID } from "node:crypto";

import { countDaysBetween } from "@rueda/shared/rules/eventTime";
import { omit, sumBy } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import { moveCopiedDate, type EventCopy } from "../domain/eventCopy.ts";
import { insertDuty, listCollaborators } from "../infrastructure/dutyRepository.ts";
import { insertEvent } from "../infrastructure/eventRepository.ts";
import { insertExtra, listExtras } from "../infrastructure/extraRepository.ts";
import { insertRoomOption, listRoomOptions } from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

type CopyTarget = Omit<EventCopy, "roomOptionIds">;

async function copyRoomOptions(
  transaction: Transaction,
  { sourceEventId, eventId, dayCount }: CopyTarget
): Promise<EventCopy["roomOptionIds"]> {
  const roomOptionIds = new Map<string, string>();
  for (const option of await listRoomOptions(transaction, [sourceEventId])) {
    const id = randomUUID();
    const priceSteps = option.priceSteps.map((step) => ({
      ...step,
      startDate: moveCopiedDate(step.startDate, dayCount)
    }));
    await insertRoomOption(transaction, { ...omit(option, ["booked", "version"]), id, eventId, priceSteps });
    roomOptionIds.set(option.id, id);
  }
  return roomOptionIds;
}

async function copyExtras(transaction: Transaction, { sourceEventId, eventId }: CopyTarget): Promise<void> {
  for (const { stock, sold, sizeStocks, version, ...fields } of await listExtras(
    transaction,
    sourceEventId
  )) {
    const sizeCounters = (sizeStocks ?? []).map((counter) => ({
      ...counter,
      stock: counter.stock + counter.sold,
      sold: 0
    }));
    const initialStock = sizeStocks ? sumBy(sizeCounters, (counter) => counter.stock) : stock + sold;
    await insertExtra(
      transaction,
      { ...fields, id: randomUUID(), eventId },
      { stock: initialStock, sizeCounters }
    );
  }
}

/** Inserts a draft with the options, extras and collaborators of `source`. Returns undefined when `id` is taken. */
export async function copyEvent(
  transaction: Transaction,
  source: EventRow,
  fields: Pick<EventRow, "id" | "name" | "startDate">
): Promise<EventCopy | undefined> {
  const dayCount = countDaysBetween(source.startDate, fields.startDate);
  const event = await insertEvent(transaction, {
    ...omit(source, ["programmeEndsAt", "busEndsAt", "publicationStatus", "cancellationNote", "version"]),
    ...fields,
    endDate: moveCopiedDate(source.endDate, dayCount),
    lastDueDate: moveCopiedDate(source.lastDueDate, dayCount)
  });
  if (!event) return undefined;

  const target = { sourceEventId: source.id, eventId: event.id, dayCount, timeZone: event.timeZone };
  const roomOptionIds = await copyRoomOptions(transaction, target);
  await copyExtras(transaction, target);
  for (const collaborator of await listCollaborators(transaction, source.id)) {
    await insertDuty(transaction, { eventId: event.id, userId: collaborator.id, duty: "cash" });
  }
  return { ...target, roomOptionIds };
}
