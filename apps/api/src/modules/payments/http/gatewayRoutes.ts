import { checkoutReturnSchema, PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";
import { CHECKOUT_RETURN_PATH } from "../application/createCardPayment.ts";
import { handleWebhook } from "../application/handleWebhook.ts";

export function registerGatewayRoutes(app: App, dependencies: Dependencies): void {
  // The gateway's own parameters are unsigned, so they are dropped. Any query must lead back to the app.
  app.get(CHECKOUT_RETURN_PATH, { config: publicAccess }, ({ query }, reply) => {
    const ids = checkoutReturnSchema.safeParse(query).data;
    return reply.redirect(ids ? `${PAYMENT_RETURN_URL}?${new URLSearchParams(ids)}` : PAYMENT_RETURN_URL);
  });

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
