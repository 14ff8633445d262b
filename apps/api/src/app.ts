import multipart from "@fastify/multipart";
import { MAX_JSON_BODY_BYTES } from "@rueda/shared/limits";
import { fastify, type FastifyBaseLogger } from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { Dependencies } from "./dependencies.ts";
import { registerAuthentication } from "./http/authentication.ts";
import { registerErrorHandlers } from "./http/errorHandlers.ts";
import type { App } from "./http/routing.ts";
import { registerSystemRoutes } from "./http/systemRoutes.ts";
import { registerRealtime } from "./realtime/registerRealtime.ts";
import { registerModules } from "./registerModules.ts";

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({ loggerInstance, bodyLimit: MAX_JSON_BODY_BYTES }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(multipart);

  registerErrorHandlers(app);
  registerAuthentication(app, dependencies);
  registerSystemRoutes(app, dependencies);
  await registerRealtime(app, dependencies);
  registerModules(app, dependencies);
  return app;
}
