import { buildApp } from "@rueda/api/app";
import type { Settings } from "@rueda/api/config";
import type { Services } from "@rueda/api/dependencies";
import { closeDependencies, openDependencies } from "@rueda/api/openDependencies";
import { createLogger } from "@rueda/api/logger";

import { createFakes, type Fakes } from "./createFakes.ts";
import { registerCheckoutRoutes } from "./routes/checkoutRoutes.ts";
import { registerControlRoutes } from "./routes/controlRoutes.ts";

/** High enough that the seed, the tests and the benchmarks are never limited. */
const RATE_LIMIT = 100_000_000;

export const devSettings: Settings = {
  publicUrl: "",
  tokenSecret: "development-token-secret-not-for-production",
  organiserName: "Sabor del Sur Eventos S.L.",
  organiserTaxId: "B12345674",
  termsUrl: "https://rueda.test/terms",
  privacyUrl: "https://rueda.test/privacy",
  iosApp: { appId: "A1B2C3D4E5.app.rueda.mobile", storeUrl: "https://rueda.test/app-store" },
  androidApp: {
    appId: "app.rueda.mobile",
    certificateFingerprints: [Array(32).fill("AB").join(":")],
    storeUrl: "https://rueda.test/google-play"
  },
  trustedProxies: [],
  accountRequestsPerMinute: RATE_LIMIT,
  maxUnpaidBookingsPerAddress: 50,
  addressRequestsPerMinute: RATE_LIMIT,
  photoQuotaMegabytes: 200,
  appErrorReportsPerMinute: RATE_LIMIT,
  photoUploadsPerHour: RATE_LIMIT
};

/** The browser preview is served from another loopback port. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevApiOptions {
  databaseUrl: string;
  host?: string;
  /** The default is an ephemeral port. */
  port?: number;
  /** The address that phones use, when it is not the listening address. */
  publicUrl?: string;
  fakes?: Fakes;
  serviceOverrides?: Partial<Services>;
}

/** Serves the real API with fake adapters and the `/dev` routes. It starts no job worker. */
export async function startDevApi(options: DevApiOptions) {
  const { databaseUrl, host = "127.0.0.1", port = 0, fakes = createFakes() } = options;
  const dependencies = await openDependencies({
    databaseUrl,
    settings: { ...devSettings },
    logger: createLogger("error"),
    ...fakes,
    ...options.serviceOverrides
  });

  const app = await buildApp(dependencies);
  // CORS for the browser preview. As an onSend hook, it also covers refusals by the authentication hook.
  app.options("*", { config: { access: "public" } }, async () => "");
  app.addHook("onSend", async ({ headers }, reply) => {
    reply.headers({
      "cross-origin-resource-policy": "cross-origin",
      "cross-origin-opener-policy": "unsafe-none"
    });
    if (!LOOPBACK_ORIGIN.test(headers.origin ?? "")) return;
    reply.headers({
      "access-control-allow-origin": headers.origin,
      "access-control-allow-methods": "*",
      "access-control-expose-headers": "*",
      "access-control-allow-headers": "authorization, *"
    });
  });
  registerControlRoutes(app, dependencies, fakes);
  registerCheckoutRoutes(app, fakes.paymentGateway);

  const url = await app.listen({ host, port });
  dependencies.settings.publicUrl = options.publicUrl ?? url;

  async function close(): Promise<void> {
    await app.close();
    await closeDependencies(dependencies);
  }
  return { url, app, dependencies, fakes, close };
}
