import { formatEuros } from "@rueda/api/modules/notifications/index";
import { escape } from "es-toolkit";

import type { FakeCheckout } from "../fakes/FakePaymentGateway.ts";

const OUTCOME_FORM = `<form method="post">
  <button name="outcome" value="succeed" class="primary">Pay</button>
  <button name="outcome" value="fail">Decline the card</button>
  <button name="outcome" value="timeout">Charge, then time out</button>
  <button name="outcome" value="abandon-authentication">Close the 3-D Secure page</button>
  <button name="outcome" value="stay-processing">Never finish processing</button>
</form>`;

export function renderCheckoutPage(checkout: FakeCheckout): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<style>
  body { font: 16px system-ui, sans-serif; max-width: 360px; margin: 48px auto; padding: 0 16px; color: #21161f; }
  h1 { font-size: 40px; margin: 8px 0; }
  p { color: #6a5c68; }
  button { display: block; width: 100%; height: 56px; margin-top: 12px; border: 1px solid #ccc;
    border-radius: 16px; background: white; color: inherit; font: inherit; font-weight: 600; }
  .primary { background: #ffb43a; border-color: #ffb43a; }
</style>
<p>Test checkout. No card is charged.</p>
<h1>${formatEuros(checkout.amountCents, checkout.language)}</h1>
<p>${escape(checkout.description)}</p>
${checkout.status === "unused" ? OUTCOME_FORM : "<p>This checkout is closed. Go back to Rueda.</p>"}
</html>`;
}
