import type { Payment } from "../schemas/payments.ts";

/** Only what a person recorded can be wrong. A charge that the gateway reported is refunded instead. */
export function isPaymentVoidable({ state, method, isSettledManually }: Payment): boolean {
  return state === "succeeded" && (method !== "card" || isSettledManually);
}
