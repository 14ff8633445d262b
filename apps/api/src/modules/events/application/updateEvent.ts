import { listMissingRequirements } from "@rueda/shared/rules/publication";
import type { User } from "@rueda/shared/schemas/accounts";
import { eventDatesSchema, type EventDetail, type UpdateEventRequest } from "@rueda/shared/schemas/events";

import { AppError, convertZodError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishPhoto } from "../../photos/index.ts";
import { lockEvent, updateEventRow } from "../infrastructure/eventRepository.ts";
import { loadEventDetail } from "./readEvents.ts";

function requireValidPublicationStatus(event: EventDetail): void {
  if (event.publicationStatus === "draft") {
    if (event.roomOptions.some((option) => option.booked > 0)) {
      throw new AppError("EVENT_HAS_BOOKINGS", `event ${event.id} has bookings and cannot return to draft`);
    }
    return;
  }
  const missing = listMissingRequirements(event);
  if (missing.length > 0) {
    throw new AppError("EVENT_INCOMPLETE", `event ${event.id} is missing: ${missing.join(", ")}`, {
      missing
    });
  }
}

export function updateEvent(
  { database, clock }: Dependencies,
  { user, eventId, changes }: { user: User; eventId: string; changes: UpdateEventRequest }
): Promise<EventDetail> {
  const { status, ...fields } = changes;
  return runTransaction(database, async (transaction) => {
    const current = await lockEvent(transaction, eventId);
    const { endDate = current.endDate } = fields;
    // An earlier `endDate` moves `lastDueDate` with it, unless the request sets that too.
    const lastDueDate = current.lastDueDate > endDate ? endDate : current.lastDueDate;
    const dates = eventDatesSchema.safeParse({ ...current, lastDueDate, ...fields });
    if (!dates.success) throw convertZodError(dates.error);

    if (fields.coverPhotoUrl && fields.coverPhotoUrl !== current.coverPhotoUrl) {
      await publishPhoto(transaction, user.id, fields.coverPhotoUrl, "cover");
    }

    const publicationStatus = status ?? current.publicationStatus;
    const updatedRow = await updateEventRow(transaction, eventId, {
      ...fields,
      ...dates.data,
      publicationStatus
    });
    const event = await loadEventDetail(transaction, updatedRow, clock.now());
    const isClosingSales = current.publicationStatus === "open" && status === "closed";
    if (status && !isClosingSales) requireValidPublicationStatus(event);
    return event;
  });
}
