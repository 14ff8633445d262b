import { runTransaction } from "../../../database/connection.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { listBookingIdsPastDeadline, lockBooking } from "../../bookings/index.ts";
import { findPendingPayment } from "../../payments/index.ts";
import { closeBooking } from "./closeBooking.ts";

export const expireBookingsJob: JobDefinition = {
  name: "expire-bookings",
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock } = dependencies;
    const now = clock.now();
    for (const bookingId of await listBookingIdsPastDeadline(database, now)) {
      await runTransaction(database, async (transaction) => {
        // A payment may have cleared the deadline since the list was read.
        const booking = await lockBooking(transaction, bookingId);
        const isPastDeadline = booking.expiresAt !== null && new Date(booking.expiresAt) <= now;
        if (!isPastDeadline || (await findPendingPayment(transaction, bookingId))) return;
        await closeBooking(transaction, dependencies, { booking, status: "expired", actorId: null });
      });
    }
  }
};
