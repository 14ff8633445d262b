import { uniqBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { requireBooking } from "../../bookings/index.ts";
import { isCheckoutExpired } from "../domain/checkoutDeadlines.ts";
import { getCheckoutId } from "../domain/getCheckoutId.ts";
import {
  listCheckoutPayments,
  listPaymentsToReconcile,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { cancelCardPayment, syncCardPayment } from "./syncCardPayment.ts";

const GATEWAY_CONCURRENCY = 4;

/** True when a booking of the checkout was closed, lowered or paid by transfer since it opened. */
async function exceedsBalance(executor: Executor, payment: StoredPayment): Promise<boolean> {
  for (const { bookingId, amountCents } of await listCheckoutPayments(executor, payment)) {
    if (amountCents > (await requireBooking(executor, bookingId)).outstandingCents) return true;
  }
  return false;
}

async function reconcilePayment(dependencies: Dependencies, payment: StoredPayment): Promise<void> {
  const isExpired = isCheckoutExpired(payment, dependencies.clock.now());

  if (payment.state === "pending" && (isExpired || (await exceedsBalance(dependencies.database, payment)))) {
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
    const payments = uniqBy(await listPaymentsToReconcile(database, clock.now()), getCheckoutId);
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
