import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { FakePaymentGateway } from "@rueda/dev-api/fakes/FakePaymentGateway";

import { createHyperswitchGateway } from "../../src/modules/payments/infrastructure/hyperswitchGateway.ts";
import { buildCheckoutRequest } from "./support/buildCheckoutRequest.ts";
import { HyperswitchSimulator } from "./support/HyperswitchSimulator.ts";

const fake = new FakePaymentGateway();
const hyperswitch = await HyperswitchSimulator.start();
after(() => hyperswitch.close());

/** Each gateway, with the two things that happen on its side: a card is submitted, a webhook is sent. */
const implementations = {
  FakePaymentGateway: {
    gateway: fake,
    submitCard: (paymentId, outcome) => fake.submitCard(paymentId, outcome),
    buildWebhook: (paymentId) => fake.buildWebhook(paymentId)
  },
  Hyperswitch: {
    gateway: createHyperswitchGateway(hyperswitch.options),
    submitCard: (paymentId, outcome) =>
      hyperswitch.setStatus(paymentId, outcome === "succeed" ? "succeeded" : "failed"),
    buildWebhook: (paymentId) => hyperswitch.buildWebhook(paymentId)
  }
};

for (const [name, { gateway, submitCard, buildWebhook }] of Object.entries(implementations)) {
  async function createPayment(outcome) {
    const request = buildCheckoutRequest();
    await gateway.createCheckout(request);
    if (outcome) submitCard(request.paymentId, outcome);
    return request.paymentId;
  }

  describe(name, () => {
    test("returns a checkoutUrl and a providerRef", async () => {
      const checkout = await gateway.createCheckout(buildCheckoutRequest());

      assert.match(checkout.checkoutUrl, /^https?:\/\//);
      assert.match(checkout.providerRef, /\S/);
    });

    test("returns the existing checkout for a repeated paymentId", async () => {
      const request = buildCheckoutRequest();
      const checkout = await gateway.createCheckout(request);

      assert.deepEqual(await gateway.createCheckout(request), checkout);
    });

    test("reports a new checkout as unused", async () => {
      assert.equal(await gateway.getCheckoutStatus(await createPayment()), "unused");
    });

    test("reports a charged card as succeeded", async () => {
      assert.equal(await gateway.getCheckoutStatus(await createPayment("succeed")), "succeeded");
    });

    test("reports a declined card as failed", async () => {
      assert.equal(await gateway.getCheckoutStatus(await createPayment("fail")), "failed");
    });

    test("reports an unknown paymentId as missing", async () => {
      assert.equal(await gateway.getCheckoutStatus(randomUUID()), "missing");
    });

    test("cancels an unused checkout", async () => {
      const paymentId = await createPayment();

      assert.equal(await gateway.cancelCheckout(paymentId), "failed");
      assert.equal(await gateway.getCheckoutStatus(paymentId), "failed");
    });

    test("does not cancel a succeeded checkout", async () => {
      assert.equal(await gateway.cancelCheckout(await createPayment("succeed")), "succeeded");
    });

    test("reports the cancellation of an unknown paymentId as missing", async () => {
      assert.equal(await gateway.cancelCheckout(randomUUID()), "missing");
    });

    test("parses a signed webhook", async () => {
      const paymentId = await createPayment("succeed");
      const { payload, headers } = buildWebhook(paymentId);

      const result = gateway.parseWebhook(Buffer.from(payload), headers);

      assert.deepEqual(result, { type: "payment", paymentId, status: "succeeded" });
    });

    test("refuses a webhook whose body was changed", async () => {
      const { payload, headers } = buildWebhook(await createPayment("fail"));

      const result = gateway.parseWebhook(Buffer.from(payload.replaceAll("failed", "succeeded")), headers);

      assert.equal(result.type, "invalid_signature");
    });

    test("refuses a webhook without a signature", async () => {
      const { payload } = buildWebhook(await createPayment("succeed"));

      assert.equal(gateway.parseWebhook(Buffer.from(payload), {}).type, "invalid_signature");
    });
  });
}
