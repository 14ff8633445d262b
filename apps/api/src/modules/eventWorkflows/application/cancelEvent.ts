import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getEventStatus } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import type { CancelEventRequest, EventDetail } from "@rueda/shared/schemas/events";
import { difference } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { lockBooking } from "../../bookings/index.ts";
import { closeBooking } from "../../bookingWorkflows/index.ts";
import {
  cancelEventRow,
  cancelRoomOptions,
  listDutyHolderIds,
  lockEvent,
  lockEventRoomOptions
} from "../../events/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { closeWaitlist } from "../../waitlist/index.ts";
import { buildCancellationTexts } from "../domain/cancellationTexts.ts";
import { listBookingsToClose, type BookingToClose } from "../infrastructure/eventBookingViews.ts";
import { getEvent } from "./loadEventDetail.ts";

const JOB_NAME = "close-cancelled-event-bookings";

/** Well below the app's request timeout. The job closes the bookings that remain after this time. */
const REQUEST_CLOSURE_TIMEOUT_MS = 5_000;

type CancelEventInput = CancelEventRequest & { user: User; eventId: string };

/** Cancels the event, stops its sales and ends its waiting lists. For a cancelled event it does nothing. */
async function saveCancellation(
  transaction: Transaction,
  dependencies: Dependencies,
  { eventId, note, expectedVersion }: CancelEventInput
): Promise<void> {
  const event = await lockEvent(transaction, eventId);
  const status = getEventStatus(event, dependencies.clock.now());
  if (status === "cancelled") return;
  requireExpectedVersion(event.version, expectedVersion);
  if (status === "draft" || status === "finished") {
    throw new AppError("EVENT_NOT_CANCELLABLE", `event ${eventId} has status ${status}`);
  }

  const texts = buildCancellationTexts(note);
  await cancelEventRow(transaction, event, note);
  const roomOptionIds = await lockEventRoomOptions(transaction, eventId);
  await cancelRoomOptions(transaction, roomOptionIds);
  for (const roomOptionId of roomOptionIds)
    await closeWaitlist(transaction, dependencies, roomOptionId, texts);

  // An attendee is notified when their booking closes.
  const attendeeIds = (await listBookingsToClose(transaction, eventId)).map((booking) => booking.userId);
  await notifyUsers(transaction, dependencies, {
    userIds: difference(await listDutyHolderIds(transaction, eventId), attendeeIds),
    target: { kind: "event_cancelled", eventId },
    getText: (language) => texts[language](event.name)
  });
}

/** One transaction per booking, so that a payment or a refund never waits for the whole event. */
function closeEventBooking(
  dependencies: Dependencies,
  { id, cancellationNote }: BookingToClose,
  actorId: string | null
): Promise<void> {
  const note = cancellationNote ?? "";
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, id);
    if (!isBookingActive(booking)) return;
    const texts = buildCancellationTexts(note);
    await closeBooking(transaction, dependencies, { booking, status: "cancelled", actorId, note, texts });
  });
}

export async function cancelEvent(dependencies: Dependencies, input: CancelEventInput): Promise<EventDetail> {
  const { database, logger } = dependencies;
  await runTransaction(database, (transaction) => saveCancellation(transaction, dependencies, input));

  const timeoutSignal = AbortSignal.timeout(REQUEST_CLOSURE_TIMEOUT_MS);
  await processEachRow(
    logger,
    JOB_NAME,
    await listBookingsToClose(database, input.eventId),
    async (booking) => {
      if (!timeoutSignal.aborted) await closeEventBooking(dependencies, booking, input.user.id);
    }
  );
  return getEvent(dependencies, input);
}

/** Finishes a cancellation that timed out, or whose process stopped. */
export const closeCancelledEventBookingsJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    const { database, logger } = dependencies;
    await processEachRow(logger, JOB_NAME, await listBookingsToClose(database), (booking) =>
      closeEventBooking(dependencies, booking, null)
    );
  }
};
