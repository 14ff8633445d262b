import { appErrorReportSchema } from "@rueda/shared/schemas/appErrors";

import type { Dependencies } from "../../../dependencies.ts";
import { emptyResponse, publicAccess, type App } from "../../../http/routing.ts";

export function registerAppErrorRoutes(app: App, { settings }: Dependencies): void {
  app.post(
    "/app-errors",
    {
      config: {
        ...publicAccess,
        rateLimit: { max: settings.appErrorReportsPerMinute, timeWindow: "1 minute" }
      },
      // Omits the request's own log line, which has the client's address.
      logLevel: "warn",
      schema: { body: appErrorReportSchema, response: emptyResponse }
    },
    async (request) => {
      request.log.warn({ appError: request.body }, "app error reported");
      return { data: null };
    }
  );
}
