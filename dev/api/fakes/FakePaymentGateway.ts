import { createHmac, randomBytes } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

import type {
  Checkout,
  CheckoutRequest,
  CheckoutStatus,
  PaymentGateway,
  WebhookResult
} from "@rueda/api/ports/paymentGateway";

export const checkoutOutcomes = [
  "succeed",
  "fail",
  "timeout",
  "abandon-authentication",
  "stay-processing"
] as const;
export type CheckoutOutcome = (typeof checkoutOutcomes)[number];

export interface FakeCheckout extends CheckoutRequest {
  status: CheckoutStatus;
  shouldTimeOut: boolean;
  awaitsAuthentication: boolean;
}

const statusesByOutcome: Record<CheckoutOutcome, CheckoutStatus> = {
  succeed: "succeeded",
  fail: "failed",
  timeout: "succeeded",
  "abandon-authentication": "processing",
  "stay-processing": "processing"
};

const SIGNATURE_HEADER = "x-fake-signature";

export class FakePaymentGateway implements PaymentGateway {
  readonly checkouts = new Map<string, FakeCheckout>();
  readonly #webhookSecret = randomBytes(32);

  async createCheckout(request: CheckoutRequest): Promise<Checkout> {
    const { paymentId, returnUrl } = request;
    if (!this.checkouts.has(paymentId)) {
      this.checkouts.set(paymentId, {
        ...request,
        status: "unused",
        shouldTimeOut: false,
        awaitsAuthentication: false
      });
    }
    return {
      providerRef: `fake_${paymentId}`,
      checkoutUrl: new URL(`/dev/checkout/${paymentId}`, returnUrl).href
    };
  }

  async getCheckoutStatus(paymentId: string): Promise<CheckoutStatus> {
    const checkout = this.checkouts.get(paymentId);
    if (checkout?.shouldTimeOut) {
      checkout.shouldTimeOut = false;
      throw new DOMException(`status query for payment ${paymentId} timed out`, "TimeoutError");
    }
    return checkout?.status ?? "missing";
  }

  async cancelCheckout(paymentId: string): Promise<CheckoutStatus> {
    const checkout = this.checkouts.get(paymentId);
    if (checkout?.status === "unused") checkout.status = "failed";
    return checkout?.status ?? "missing";
  }

  async cancelAuthentication(paymentId: string): Promise<CheckoutStatus> {
    const checkout = this.checkouts.get(paymentId);
    if (checkout?.status === "processing" && checkout.awaitsAuthentication) checkout.status = "failed";
    return checkout?.status ?? "missing";
  }

  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookResult {
    if (headers[SIGNATURE_HEADER] !== this.#signPayload(rawBody)) return { type: "invalid_signature" };
    return { type: "payment", ...JSON.parse(rawBody.toString()) };
  }

  /** Submits a card. Returns false when the checkout is unknown or no longer open. */
  submitCard(paymentId: string, outcome: CheckoutOutcome): boolean {
    const checkout = this.checkouts.get(paymentId);
    if (checkout?.status !== "unused") return false;
    checkout.status = statusesByOutcome[outcome];
    checkout.awaitsAuthentication = outcome === "abandon-authentication";
    checkout.shouldTimeOut = outcome === "timeout";
    return true;
  }

  /** The signed request that reports `status`, in the form that `app.inject` takes. */
  buildWebhook(paymentId: string, status = this.checkouts.get(paymentId)?.status) {
    const payload = JSON.stringify({ paymentId, status });
    const headers = { "content-type": "application/json", [SIGNATURE_HEADER]: this.#signPayload(payload) };
    return { method: "POST", url: "/payments/webhook", payload, headers } as const;
  }

  #signPayload(payload: Buffer | string): string {
    return createHmac("sha256", this.#webhookSecret).update(payload).digest("hex");
  }
}
