import { randomUUID } from "node:crypto";

export function buildCheckoutRequest() {
  return {
    paymentId: randomUUID(),
    amountCents: 12_050,
    description: "Cádiz Salsa Weekend",
    language: "fr",
    returnUrl: "https://api.rueda.test/payments/return"
  };
}
