import { createHmac, timingSafeEqual } from "node:crypto";

import { z } from "zod";

import type { CheckoutStatus, PaymentGateway } from "../../../ports/paymentGateway.ts";
import { CHECKOUT_TTL_MINUTES } from "../domain/checkoutDeadlines.ts";

export interface HyperswitchOptions {
  url: string;
  apiKey: string;
  /** Without it, a merchant with several business profiles gets error `IR_04` for every payment. */
  profileId?: string;
  /** The business profile's `payment_response_hash_key`. */
  webhookSecret: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;
const unusedStatuses = ["requires_payment_method", "requires_confirmation"];
const errorCodes = { duplicate: "HE_01", notFound: "HE_02", notCancellable: "IR_16" };

const paymentSchema = z.object({ payment_id: z.string(), status: z.string() });
const checkoutSchema = paymentSchema.extend({ payment_link: z.object({ link: z.url() }) });
const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string().catch("") }) });
const webhookSchema = z.object({
  content: z.object({ type: z.literal("payment_details"), object: paymentSchema })
});

class HyperswitchError extends Error {
  readonly code: string | undefined;

  constructor(status: number, error: { code: string; message: string } | undefined) {
    const reason = error ? `error code ${error.code}: ${error.message}` : "no error code";
    super(`Hyperswitch responded with status ${status} and ${reason}`);
    this.code = error?.code;
  }
}

/** Returns a rejection handler that calls `recover` for `code` and rethrows any other error. */
function handleErrorCode<Result>(code: string, recover: () => Result) {
  return (error: unknown): Result => {
    if (error instanceof HyperswitchError && error.code === code) return recover();
    throw error;
  };
}

function parseStatus(payment: unknown): CheckoutStatus {
  const { status } = paymentSchema.parse(payment);
  if (status === "succeeded") return "succeeded";
  if (["failed", "cancelled", "expired"].includes(status)) return "failed";
  if (unusedStatuses.includes(status)) return "unused";
  return "processing";
}

export function createHyperswitchGateway(options: HyperswitchOptions): PaymentGateway {
  const { url, apiKey, profileId, webhookSecret, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function sendRequest(path: string, body?: object, headers = {}): Promise<unknown> {
    const response = await fetch(url + path, {
      method: body ? "POST" : "GET",
      headers: { "api-key": apiKey, "content-type": "application/json", ...headers },
      body: body && JSON.stringify(body),
      // Following a redirect would send `api-key` to its target.
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs)
    });
    if (response.ok) return response.json();
    const errorBody = errorSchema.safeParse(await response.json().catch(() => null));
    throw new HyperswitchError(response.status, errorBody.data?.error);
  }

  function findPayment(paymentId: string) {
    return sendRequest(`/payments/${paymentId}?force_sync=true`)
      .then((payment) => paymentSchema.parse(payment))
      .catch(handleErrorCode(errorCodes.notFound, () => undefined));
  }

  async function getCheckoutStatus(paymentId: string): Promise<CheckoutStatus> {
    const payment = await findPayment(paymentId);
    return payment ? parseStatus(payment) : "missing";
  }

  /** Reads the status first, because Hyperswitch also cancels payments whose card is already submitted. */
  async function cancelPayment(paymentId: string, cancellableStatuses: string[]): Promise<CheckoutStatus> {
    const payment = await findPayment(paymentId);
    if (!payment) return "missing";
    if (!cancellableStatuses.includes(payment.status)) return parseStatus(payment);
    return sendRequest(`/payments/${paymentId}/cancel`, { cancellation_reason: "abandoned" })
      .then(parseStatus)
      .catch(handleErrorCode(errorCodes.notCancellable, () => getCheckoutStatus(paymentId)));
  }

  return {
    getCheckoutStatus,
    cancelCheckout: (paymentId) => cancelPayment(paymentId, unusedStatuses),
    cancelAuthentication: (paymentId) => cancelPayment(paymentId, ["requires_customer_action"]),

    async createCheckout({ paymentId, amountCents, description, language, returnUrl }) {
      const body = {
        payment_id: paymentId,
        profile_id: profileId,
        amount: amountCents,
        currency: "EUR",
        description,
        payment_link: true,
        return_url: returnUrl,
        capture_method: "automatic",
        authentication_type: "three_ds",
        session_expiry: CHECKOUT_TTL_MINUTES * 60
      };
      const payment = await sendRequest("/payments", body, { "accept-language": language }).catch(
        handleErrorCode(errorCodes.duplicate, () => sendRequest(`/payments/${paymentId}`))
      );
      const checkout = checkoutSchema.parse(payment);
      return { providerRef: checkout.payment_id, checkoutUrl: checkout.payment_link.link };
    },

    parseWebhook(rawBody, headers) {
      const signature = Buffer.from(String(headers["x-webhook-signature-512"]), "hex");
      const expectedSignature = createHmac("sha512", webhookSecret).update(rawBody).digest();
      if (signature.length !== expectedSignature.length || !timingSafeEqual(signature, expectedSignature)) {
        return { type: "invalid_signature" };
      }
      const payment = webhookSchema.safeParse(JSON.parse(rawBody.toString())).data?.content.object;
      if (!payment) return { type: "unrelated" };
      return { type: "payment", paymentId: payment.payment_id, status: parseStatus(payment) };
    }
  };
}
