import type { Dependencies } from "./dependencies.ts";
import { registerAdmission } from "./http/admission.ts";
import { registerAuthentication } from "./http/authentication.ts";
import { createHttpServer } from "./http/createHttpServer.ts";
import { registerRateLimits } from "./http/rateLimits.ts";
import type { App } from "./http/routing.ts";
import { registerSystemRoutes } from "./http/systemRoutes.ts";
import { registerRealtime } from "./realtime/registerRealtime.ts";
import { registerModules } from "./registerModules.ts";

export async function registerApi(app: App, dependencies: Dependencies): Promise<void> {
  registerAdmission(app, dependencies);
  registerAuthentication(app, dependencies);
  await registerRateLimits(app, dependencies.settings);
  await registerRealtime(app, dependencies);
  registerSystemRoutes(app, dependencies);
  registerModules(app, dependencies);
}

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const app = await createHttpServer(dependencies);
  await registerApi(app, dependencies);
  return app;
}
