import type { User } from "@rueda/shared/schemas/accounts";
import type { Payment } from "@rueda/shared/schemas/payments";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hasParty, redactPayment } from "../domain/paymentParties.ts";
import { findPayment } from "../infrastructure/paymentRepository.ts";
import { syncCardPayment } from "./syncCardPayment.ts";

/** The app reports only that the user is back. The outcome comes from the gateway. */
export async function confirmCardPayment(
  dependencies: Dependencies,
  { user, paymentId }: { user: User; paymentId: string }
): Promise<Payment> {
  const payment = await findPayment(dependencies.database, paymentId);
  if (!payment || !hasParty(payment, [user.id])) throw createNotFoundError("payment", paymentId);
  const canStillSucceed = payment.state === "pending" || payment.recheckUntil !== null;
  return redactPayment(canStillSucceed ? await syncCardPayment(dependencies, payment) : payment, user);
}
