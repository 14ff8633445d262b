import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { listBookingsPastDeadline, lockBooking } from "../../bookings/index.ts";
import { findPendingPayment } from "../../payments/index.ts";
import { closeBooking } from "./closeBooking.ts";

const JOB_NAME = "expire-bookings";

function expireBooking(dependencies: Dependencies, bookingId: string, now: Date): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    // A payment may have cleared the deadline since the list was read.
    const booking = await lockBooking(transaction, bookingId);
    const isPastDeadline = booking.expiresAt !== null && new Date(booking.expiresAt) <= now;
    if (!isPastDeadline || (await findPendingPayment(transaction, bookingId))) return;
    await closeBooking(transaction, dependencies, { booking, status: "expired", actorId: null });
  });
}

export const expireBookingsJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const now = clock.now();
    const bookings = await listBookingsPastDeadline(database, now);
    await processEachRow(logger, JOB_NAME, bookings, ({ id }) => expireBooking(dependencies, id, now));
  }
};
