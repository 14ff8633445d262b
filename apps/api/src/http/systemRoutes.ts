import { publicConfigSchema } from "@rueda/shared/schemas/config";
import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Dependencies } from "../dependencies.ts";
import { describeData, publicAccess, type App } from "./routing.ts";

const statusResponse = describeData(z.object({ status: z.string() }));

export function registerSystemRoutes(app: App, dependencies: Dependencies): void {
  app.get("/health", { config: publicAccess, schema: { response: statusResponse } }, async () => ({
    data: { status: "ok" }
  }));

  app.get("/ready", { config: publicAccess, schema: { response: statusResponse } }, async () => {
    await dependencies.database.execute(sql`select 1`);
    return { data: { status: "ok" } };
  });

  app.get(
    "/config",
    { config: publicAccess, schema: { response: describeData(publicConfigSchema) } },
    async () => {
      const { organiserName, termsUrl, privacyUrl } = dependencies.settings;
      const features = {
        cardPayments: dependencies.paymentGateway !== null,
        email: dependencies.mailer !== null,
        push: dependencies.pushSender !== null,
        translation: dependencies.translator !== null
      };
      return { data: { organiserName, termsUrl, privacyUrl, features } };
    }
  );
}
