import { listMissingRequirements } from "@rueda/shared/rules/publication";
import type { User } from "@rueda/shared/schemas/accounts";
import type { UpdateEventRequest } from "@rueda/shared/schemas/events";
import { isEqual } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { publishPhoto } from "../../photos/index.ts";
import { resolveEventDates } from "../domain/resolveEventDates.ts";
import { updateEventRow } from "../infrastructure/eventRepository.ts";
import {
  invalidateQuotes,
  listRoomOptions,
  type RoomOptionRow
} from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

function requireValidPublicationStatus(event: EventRow, roomOptions: RoomOptionRow[]): void {
  if (event.publicationStatus === "draft") {
    if (roomOptions.some((option) => option.booked > 0)) {
      throw new AppError("EVENT_HAS_BOOKINGS", `event ${event.id} has bookings and cannot return to draft`);
    }
    return;
  }
  const missing = listMissingRequirements({ ...event, roomOptions });
  if (missing.length > 0) {
    throw new AppError("EVENT_INCOMPLETE", `event ${event.id} is missing: ${missing.join(", ")}`, {
      missing
    });
  }
}

/** Updates the event's own row. `changeEvent` applies the effects on other modules. */
export async function updateEvent(
  transaction: Transaction,
  lockedEvent: EventRow,
  { user, changes }: { user: User; changes: UpdateEventRequest }
): Promise<EventRow> {
  const { id, version, publicationStatus } = lockedEvent;
  const { status, expectedVersion, ...fields } = changes;
  requireExpectedVersion(version, expectedVersion);

  const dates = resolveEventDates(lockedEvent, fields);
  const hasNewDates = !isEqual(lockedEvent, { ...lockedEvent, ...dates });
  if (publicationStatus === "cancelled" && (status || hasNewDates)) {
    throw new AppError("EVENT_CANCELLED", `status and dates of cancelled event ${id} cannot change`);
  }
  if (fields.coverPhotoUrl && fields.coverPhotoUrl !== lockedEvent.coverPhotoUrl) {
    await publishPhoto(transaction, user.id, fields.coverPhotoUrl, "cover");
  }

  const event = await updateEventRow(transaction, id, {
    ...fields,
    ...dates,
    publicationStatus: status,
    version: version + 1
  });
  if (status === "draft") await invalidateQuotes(transaction, event);
  const isClosingSales = publicationStatus === "open" && status === "closed";
  if (status && !isClosingSales)
    requireValidPublicationStatus(event, await listRoomOptions(transaction, [id]));
  return event;
}
