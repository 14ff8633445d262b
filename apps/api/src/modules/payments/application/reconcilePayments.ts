import { differenceInMinutes } from "date-fns/differenceInMinutes";
import pLimit from "p-limit";

import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { listPendingPayments } from "../infrastructure/paymentRepository.ts";
import { syncCardPayment } from "./syncCardPayment.ts";

export const CHECKOUT_TTL_MINUTES = 15;
const GATEWAY_CONCURRENCY = 4;

export const reconcilePaymentsJob: JobDefinition = {
  name: "reconcile-payments",
  cron: "* * * * *",
  async run(dependencies) {
    await pLimit(GATEWAY_CONCURRENCY).map(
      await listPendingPayments(dependencies.database),
      async (payment) => {
        const isAbandoned =
          differenceInMinutes(dependencies.clock.now(), payment.createdAt) >= CHECKOUT_TTL_MINUTES;
        if (isAbandoned) await syncCardPayment(dependencies, payment, "cancelCheckout");
        else if (payment.checkoutUrl) await syncCardPayment(dependencies, payment, "getCheckoutStatus");
      }
    );
  }
};
