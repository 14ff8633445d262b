import { isBookingActive } from "@rueda/shared/rules/bookingBalance";

import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { requireBooking } from "../../bookings/index.ts";
import { isCheckoutExpired } from "../domain/checkoutDeadlines.ts";
import { listPaymentsToReconcile, type StoredPayment } from "../infrastructure/paymentRepository.ts";
import { cancelCardPayment, syncCardPayment } from "./syncCardPayment.ts";

const GATEWAY_CONCURRENCY = 4;

async function reconcilePayment(dependencies: Dependencies, payment: StoredPayment): Promise<void> {
  const isExpired = isCheckoutExpired(payment, dependencies.clock.now());
  const booking = await requireBooking(dependencies.database, payment.bookingId);

  if (payment.state === "pending" && (isExpired || !isBookingActive(booking))) {
    await cancelCardPayment(dependencies, payment);
  } else if (payment.providerRef) {
    await syncCardPayment(dependencies, payment);
  }
}

export const reconcilePaymentsJob: JobDefinition = {
  name: "reconcile-payments",
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const payments = await listPaymentsToReconcile(database, clock.now());
    const partitions = Map.groupBy(payments, (_payment, index) => index % GATEWAY_CONCURRENCY);
    await Promise.all(
      [...partitions.values()].map((partition) =>
        processEachRow(logger, reconcilePaymentsJob.name, partition, (payment) =>
          reconcilePayment(dependencies, payment)
        )
      )
    );
  }
};
