import { createHmac, randomBytes, randomUUID } from "node:crypto";

import { fastify } from "fastify";
import { z } from "zod";

const createPaymentSchema = z.looseObject({
  payment_id: z.string().regex(/^[A-Za-z0-9_-]{1,64}$/),
  amount: z.int().positive(),
  currency: z.string().length(3),
  description: z.string().max(255),
  payment_link: z.literal(true),
  return_url: z.url({ protocol: /^https$/ })
});
const nonCancellableStatuses = ["succeeded", "failed", "cancelled", "processing"];

function sendError(reply, status, code, message = code) {
  return reply.status(status).send({ error: { type: "invalid_request", code, message } });
}

/** A loopback server for the part of the Hyperswitch Payments API that the adapter uses. */
export class HyperswitchSimulator {
  apiKey = randomBytes(32).toString("hex");
  webhookSecret = randomBytes(32).toString("hex");
  url = "";
  profileIds = ["pro_default"];
  payments = new Map();
  requests = [];
  /** Runs before each handler, and can answer in its place. */
  interceptRequest = null;
  #server = fastify({ forceCloseConnections: true });

  static async start() {
    const simulator = new HyperswitchSimulator();
    simulator.#registerRoutes();
    simulator.url = await simulator.#server.listen({ host: "127.0.0.1", port: 0 });
    return simulator;
  }

  get options() {
    return { url: this.url, apiKey: this.apiKey, webhookSecret: this.webhookSecret };
  }

  get environment() {
    return {
      HYPERSWITCH_URL: this.url,
      HYPERSWITCH_API_KEY: this.apiKey,
      HYPERSWITCH_WEBHOOK_SECRET: this.webhookSecret
    };
  }

  setStatus(paymentId, status) {
    this.payments.get(paymentId).status = status;
  }

  buildWebhook(paymentId, type = "payment_details") {
    const object = this.payments.get(paymentId);
    const payload = JSON.stringify({
      event_id: randomUUID(),
      event_type: `payment_${object.status}`,
      content: { type, object }
    });
    const signature = createHmac("sha512", this.webhookSecret).update(payload).digest("hex");
    return { payload, headers: { "content-type": "application/json", "x-webhook-signature-512": signature } };
  }

  close() {
    return this.#server.close();
  }

  #registerRoutes() {
    this.#server.addHook("preHandler", async (request, reply) => {
      this.requests.push(request);
      if (request.headers["api-key"] !== this.apiKey) return sendError(reply, 401, "IR_01");
      if (request.params.id && !this.payments.has(request.params.id)) return sendError(reply, 404, "HE_02");
      return this.interceptRequest?.(request, reply);
    });

    this.#server.post("/payments", async ({ body }, reply) => {
      if (!createPaymentSchema.safeParse(body).success) return sendError(reply, 400, "IR_06");
      if (this.profileIds.length > 1 && !this.profileIds.includes(body.profile_id)) {
        return sendError(reply, 400, "IR_04", "Missing required param: profile_id");
      }
      if (this.payments.has(body.payment_id)) return sendError(reply, 400, "HE_01");
      const link = `${this.url}/payment_link/merchant/${body.payment_id}`;
      this.payments.set(body.payment_id, {
        ...body,
        status: "requires_payment_method",
        payment_link: { link }
      });
      return this.payments.get(body.payment_id);
    });

    this.#server.get("/payments/:id", async ({ params }) => this.payments.get(params.id));

    this.#server.post("/payments/:id/cancel", async ({ params }, reply) => {
      const payment = this.payments.get(params.id);
      if (nonCancellableStatuses.includes(payment.status)) return sendError(reply, 400, "IR_16");
      return Object.assign(payment, { status: "cancelled" });
    });
  }
}
