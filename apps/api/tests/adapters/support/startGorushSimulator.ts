import { fastify } from "fastify";

const MAX_NOTIFICATION_COUNT = 100;

/** A loopback server for gorush's `POST /api/push` with `core.sync: true`, until the test ends. */
export async function startGorushSimulator(testContext, options = {}) {
  const { enabledPlatforms = [1, 2], errorsByToken = {}, interceptRequest } = options;
  const notifications = [];
  const server = fastify({ forceCloseConnections: true });
  testContext.after(() => server.close());

  server.post("/api/push", { preHandler: interceptRequest }, async ({ body }, reply) => {
    if (body.notifications.length === 0 || body.notifications.length > MAX_NOTIFICATION_COUNT) {
      return reply.status(400).send({ code: 400, message: "invalid notification count" });
    }
    const accepted = body.notifications.filter(({ platform }) => enabledPlatforms.includes(platform));
    notifications.push(...accepted);
    const logs = accepted
      .map(({ notif_id, tokens }) => ({
        notif_id,
        type: "failed-push",
        token: "****",
        error: errorsByToken[tokens[0]]
      }))
      .filter((log) => log.error);
    // gorush sends concurrently, so its logs are not in request order.
    return { success: "ok", counts: accepted.length, logs: logs.reverse() };
  });

  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  return { url, notifications, environment: { GORUSH_URL: url, GORUSH_IOS_BUNDLE_ID: "app.rueda.mobile" } };
}
