import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { createHyperswitchGateway } from "../../src/modules/payments/infrastructure/hyperswitchGateway.ts";
import { buildCheckoutRequest } from "./support/buildCheckoutRequest.ts";
import { HyperswitchSimulator } from "./support/HyperswitchSimulator.ts";

const checkoutRequest = buildCheckoutRequest();
const { paymentId } = checkoutRequest;
let hyperswitch;
let gateway;

beforeEach(async () => {
  hyperswitch = await HyperswitchSimulator.start();
  gateway = createHyperswitchGateway(hyperswitch.options);
  await gateway.createCheckout(checkoutRequest);
});
afterEach(() => hyperswitch.close());

test("requests a payment link in euro cents, with 3-D Secure and automatic capture", () => {
  assert.deepEqual(hyperswitch.requests[0].body, {
    payment_id: paymentId,
    amount: 12_050,
    currency: "EUR",
    description: "Cádiz Salsa Weekend",
    payment_link: true,
    return_url: "https://api.rueda.test/payments/return",
    capture_method: "automatic",
    authentication_type: "three_ds",
    session_expiry: 900
  });
});

test("requests the page in the payer's language", () => {
  assert.equal(hyperswitch.requests[0].headers["accept-language"], "fr");
});

test("reads the status with force_sync", async () => {
  await gateway.getCheckoutStatus(paymentId);

  assert.equal(hyperswitch.requests.at(-1).query.force_sync, "true");
});

for (const [status, expectedStatus] of [
  ["requires_confirmation", "unused"],
  ["requires_customer_action", "processing"],
  ["processing", "processing"],
  ["unknown_status", "processing"],
  ["cancelled", "failed"],
  ["expired", "failed"]
]) {
  test(`maps status ${status} to ${expectedStatus}`, async () => {
    hyperswitch.setStatus(paymentId, status);

    assert.equal(await gateway.getCheckoutStatus(paymentId), expectedStatus);
  });
}

test("does not cancel a payment that awaits 3-D Secure", async () => {
  hyperswitch.setStatus(paymentId, "requires_customer_action");

  assert.equal(await gateway.cancelCheckout(paymentId), "processing");
});

test("cancelAuthentication cancels a payment that awaits 3-D Secure", async () => {
  hyperswitch.setStatus(paymentId, "requires_customer_action");

  assert.equal(await gateway.cancelAuthentication(paymentId), "failed");
});

test("cancelAuthentication leaves an authorized payment processing", async () => {
  hyperswitch.setStatus(paymentId, "requires_capture");

  assert.equal(await gateway.cancelAuthentication(paymentId), "processing");
});

test("sends profileId for a merchant with two profiles", async () => {
  hyperswitch.profileIds.push("pro_salsa");
  gateway = createHyperswitchGateway({ ...hyperswitch.options, profileId: "pro_salsa" });

  const { providerRef } = await gateway.createCheckout(buildCheckoutRequest());

  assert.equal(hyperswitch.payments.get(providerRef).profile_id, "pro_salsa");
});

test("rejects with Hyperswitch's error message", async () => {
  hyperswitch.profileIds.push("pro_salsa");

  await assert.rejects(
    gateway.createCheckout(buildCheckoutRequest()),
    /IR_04: Missing required param: profile_id/
  );
});

test("reports a success that happens between the status query and the cancellation", async () => {
  hyperswitch.interceptRequest = ({ method }) => {
    if (method === "POST") hyperswitch.setStatus(paymentId, "succeeded");
  };

  assert.equal(await gateway.cancelCheckout(paymentId), "succeeded");
});

for (const status of [404, 429, 502]) {
  test(`rejects a proxy's ${status} page instead of reporting a status`, async () => {
    hyperswitch.interceptRequest = (_request, reply) =>
      reply.status(status).type("text/html").send("<h1>Error</h1>");

    await assert.rejects(gateway.getCheckoutStatus(paymentId), new RegExp(`status ${status}`));
  });
}

test("rejects when apiKey is refused", async () => {
  gateway = createHyperswitchGateway({ ...hyperswitch.options, apiKey: "revoked" });

  await assert.rejects(gateway.createCheckout(buildCheckoutRequest()), /status 401 and error code IR_01/);
});

test("does not follow a redirect", async () => {
  hyperswitch.interceptRequest = (_request, reply) => reply.redirect("/redirect-target");

  await assert.rejects(gateway.getCheckoutStatus(paymentId));

  assert.notEqual(hyperswitch.requests.at(-1).url, "/redirect-target");
});

test("rejects after timeoutMs without a response", async () => {
  gateway = createHyperswitchGateway({ ...hyperswitch.options, timeoutMs: 50 });
  hyperswitch.interceptRequest = (_request, reply) => reply.hijack();

  await assert.rejects(gateway.getCheckoutStatus(paymentId), { name: "TimeoutError" });
});

test("ignores the webhook of a refund, which also has a payment_id and a status", () => {
  hyperswitch.setStatus(paymentId, "succeeded");
  const { payload, headers } = hyperswitch.buildWebhook(paymentId, "refund_details");

  assert.deepEqual(gateway.parseWebhook(Buffer.from(payload), headers), { type: "unrelated" });
});
