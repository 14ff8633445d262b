import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { deleteEventRow, lockEvent } from "../../events/index.ts";

/** The event's content cascades. The foreign keys of bookings, cash handovers and conversations refuse. */
export function deleteDraft(
  { database }: Dependencies,
  { eventId, expectedVersion }: ExpectedVersionQuery & { eventId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { publicationStatus, version } = await lockEvent(transaction, eventId);
    if (publicationStatus !== "draft") {
      throw new AppError(
        "EVENT_NOT_DELETABLE",
        `event ${eventId} has publicationStatus ${publicationStatus}`
      );
    }
    requireExpectedVersion(version, expectedVersion);
    await deleteEventRow(transaction, eventId).catch((error: unknown) => {
      if (!isForeignKeyViolation(error)) throw error;
      throw new AppError("EVENT_NOT_DELETABLE", `event ${eventId} has bookings or conversations`);
    });
  });
}
