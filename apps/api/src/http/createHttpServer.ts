import multipart from "@fastify/multipart";
import { MAX_JSON_BODY_BYTES } from "@rueda/shared/limits";
import { fastify, type FastifyBaseLogger } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { Dependencies } from "../dependencies.ts";
import { RequestLogController } from "../logger.ts";
import { compileSerializer } from "./compileSerializer.ts";
import { registerCompression } from "./compression.ts";
import { defaultHeaders } from "./defaultHeaders.ts";
import { handleClientError, handleError, handleUnknownRoute } from "./errorHandlers.ts";
import { registerKeepAlive } from "./keepAlive.ts";
import { paceNewConnections } from "./paceNewConnections.ts";
import type { App } from "./routing.ts";

/** Long enough to receive the largest photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;
/** Closes a connection without traffic, such as a download whose client has stopped reading. */
const CONNECTION_IDLE_TIMEOUT_MS = 120_000;

/** Many clients send `Content-Type: application/json` with every request, even one without a body. */
function acceptEmptyJsonBody(app: App): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done)
  );
}

/** A Fastify instance with parsers, compression, security headers and error handling, and no routes yet. */
export async function createHttpServer({ logger, settings }: Dependencies): Promise<App> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: CONNECTION_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  acceptEmptyJsonBody(app);
  registerKeepAlive(app);
  paceNewConnections(app.server);
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(defaultHeaders);
    done();
  });

  await registerCompression(app);
  await app.register(multipart);
  return app;
}
