import type { IncomingHttpHeaders } from "node:http";

import { idSchema } from "@rueda/shared/schemas/fields";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findPayment } from "../infrastructure/paymentRepository.ts";
import { storeCheckoutStatus } from "./syncCardPayment.ts";

export async function handleWebhook(
  dependencies: Dependencies,
  { rawBody, headers }: { rawBody: Buffer; headers: IncomingHttpHeaders }
): Promise<void> {
  const webhook = dependencies.paymentGateway?.parseWebhook(rawBody, headers);
  if (!webhook || webhook.type === "invalid_signature") {
    throw new AppError("UNAUTHENTICATED", "webhook signature is missing or invalid");
  }

  // The operator's gateway account can also carry payments that Rueda did not create.
  if (webhook.type === "unrelated" || !idSchema.safeParse(webhook.paymentId).success) return;
  const payment = await findPayment(dependencies.database, webhook.paymentId);
  if (payment?.method === "card") await storeCheckoutStatus(dependencies, payment, webhook.status);
}
