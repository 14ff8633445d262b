import type { IncomingHttpHeaders } from "node:http";

import type { Language } from "@rueda/shared/schemas/fields";

/**
 * `unused`: open, with no card submitted. `processing`: submitted, outcome unknown.
 * `failed`: declined, cancelled or expired. `missing`: the gateway has no such payment.
 */
export type CheckoutStatus = "unused" | "processing" | "succeeded" | "failed" | "missing";

export interface CheckoutRequest {
  paymentId: string;
  amountCents: number;
  description: string;
  language: Language;
  returnUrl: string;
}

export interface Checkout {
  providerRef: string;
  checkoutUrl: string;
}

export type WebhookResult =
  | { type: "payment"; paymentId: string; status: CheckoutStatus }
  | { type: "unrelated" }
  | { type: "invalid_signature" };

/** A hosted checkout. A rejected promise means that the outcome is unknown, not that the payment failed. */
export interface PaymentGateway {
  /** Idempotent: a repeated `paymentId` returns the existing checkout. */
  createCheckout(request: CheckoutRequest): Promise<Checkout>;
  getCheckoutStatus(paymentId: string): Promise<CheckoutStatus>;
  /** Cancels the checkout if it is still `unused`, and returns the resulting status. */
  cancelCheckout(paymentId: string): Promise<CheckoutStatus>;
  /**
   * Cancels the checkout if it awaits 3-D Secure, and returns the resulting status. The bank may not learn
   * of the cancellation, so the payment can still succeed afterwards.
   */
  cancelAuthentication(paymentId: string): Promise<CheckoutStatus>;
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookResult;
}
