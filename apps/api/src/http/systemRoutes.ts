import { isBankMethodConfigured } from "@rueda/shared/rules/bankDetails";
import { publicConfigSchema } from "@rueda/shared/schemas/config";
import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Dependencies } from "../dependencies.ts";
import { getOrganiserSettings } from "../modules/organiser/index.ts";
import {
  buildResponseSchema,
  priorityAccess,
  publicAccess,
  unlimitedPublicAccess,
  type App
} from "./routing.ts";

/** Phones and load balancers poll these routes, so they are not queued, rate-limited or logged. */
const probeOptions = {
  config: { ...unlimitedPublicAccess, ...priorityAccess },
  logLevel: "error",
  schema: { response: buildResponseSchema(z.object({ status: z.string() })) }
} as const;

export function registerSystemRoutes(app: App, dependencies: Dependencies): void {
  app.get("/health", probeOptions, async () => ({
    data: { status: "ok" }
  }));

  app.get("/ready", probeOptions, async () => {
    await dependencies.database.execute(sql`select 1`);
    return { data: { status: "ok" } };
  });

  app.get(
    "/config",
    { config: publicAccess, schema: { response: buildResponseSchema(publicConfigSchema) } },
    async () => {
      const { organiserName, termsUrl, privacyUrl } = dependencies.settings;
      const accounts = await getOrganiserSettings(dependencies.database);
      const features = {
        cardPayments: dependencies.paymentGateway !== null,
        bankTransfer: isBankMethodConfigured(accounts, "bank_transfer"),
        bizum: isBankMethodConfigured(accounts, "bizum"),
        email: dependencies.mailer !== null,
        push: dependencies.pushSender !== null,
        translation: dependencies.translator !== null
      };
      return { data: { organiserName, termsUrl, privacyUrl, features } };
    }
  );
}
