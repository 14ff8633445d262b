import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { deleteEventRow, lockEvent } from "../../events/index.ts";

/** The event's content cascades. The foreign keys of bookings, cash handovers and conversations refuse. */
export function deleteDraft({ database }: Dependencies, eventId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { publicationStatus } = await lockEvent(transaction, eventId);
    if (publicationStatus !== "draft") {
      throw new AppError(
        "EVENT_NOT_DELETABLE",
        `event ${eventId} has publicationStatus ${publicationStatus}`
      );
    }
    await deleteEventRow(transaction, eventId).catch((error: unknown) => {
      if (!isForeignKeyViolation(error)) throw error;
      throw new AppError("EVENT_NOT_DELETABLE", `event ${eventId} has bookings or conversations`);
    });
  });
}
