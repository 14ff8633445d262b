import formbody from "@fastify/formbody";
import { createNotFoundError } from "@rueda/api/appError";
import { publicAccess, type App } from "@rueda/api/http/routing";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

import {
  checkoutOutcomes,
  type CheckoutOutcome,
  type FakePaymentGateway
} from "../fakes/FakePaymentGateway.ts";
import { renderCheckoutPage } from "./renderCheckoutPage.ts";

const outcomeOptions = {
  config: publicAccess,
  schema: { params: idParamsSchema, body: z.object({ outcome: z.enum(checkoutOutcomes) }) }
};

/** The fake gateway's hosted page, and its buttons as a JSON route. */
export function registerCheckoutRoutes(app: App, gateway: FakePaymentGateway): void {
  function requireCheckout(paymentId: string) {
    const checkout = gateway.checkouts.get(paymentId);
    if (!checkout) throw createNotFoundError("checkout", paymentId);
    return checkout;
  }

  async function submitCard(paymentId: string, outcome: CheckoutOutcome) {
    const isSubmitted = gateway.submitCard(paymentId, outcome);
    if (isSubmitted && outcome !== "timeout") await app.inject(gateway.buildWebhook(paymentId));
    return requireCheckout(paymentId);
  }

  app.post("/dev/payments/:id", outcomeOptions, async ({ params, body }) => {
    const { status } = await submitCard(params.id, body.outcome);
    return { data: { status } };
  });

  app.get(
    "/dev/checkout/:id",
    { config: publicAccess, schema: { params: idParamsSchema } },
    async ({ params }, reply) =>
      reply
        .header("content-security-policy", "default-src 'none'; style-src 'unsafe-inline'")
        .type("text/html")
        .send(renderCheckoutPage(requireCheckout(params.id)))
  );

  app.register(async (scope: App) => {
    await scope.register(formbody);
    scope.post("/dev/checkout/:id", outcomeOptions, async ({ params, body }, reply) => {
      const { returnUrl } = await submitCard(params.id, body.outcome);
      return reply.redirect(returnUrl, 303);
    });
  });
}
