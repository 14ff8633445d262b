import { PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";
import { CHECKOUT_RETURN_PATH } from "../application/createCardPayment.ts";
import { handleWebhook } from "../application/handleWebhook.ts";

export function registerGatewayRoutes(app: App, dependencies: Dependencies): void {
  // The gateway's query parameters are unsigned, so they are dropped.
  app.get(CHECKOUT_RETURN_PATH, { config: publicAccess }, (_request, reply) =>
    reply.redirect(PAYMENT_RETURN_URL)
  );

  // The signature covers the raw body, so this scope does not parse it.
  app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

    scope.post<{ Body?: Buffer }>(
      "/payments/webhook",
      { config: publicAccess },
      async ({ body, headers }) => {
        await handleWebhook(dependencies, { rawBody: body ?? Buffer.alloc(0), headers });
        return { data: null };
      }
    );
  });
}
