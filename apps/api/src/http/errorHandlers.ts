import { errorStatuses } from "@rueda/shared/errors";
import { BYTES_PER_MEGABYTE, MAX_JSON_BODY_BYTES } from "@rueda/shared/limits";
import type { FastifyError } from "fastify";

import { AppError, createNotFoundError, createValidationError } from "../appError.ts";
import type { App } from "./routing.ts";

function convertToAppError(error: FastifyError): AppError {
  if (error instanceof AppError) return error;
  if (error.validation) {
    return createValidationError(
      error.validation.map(({ instancePath, message = "" }) => ({
        field: instancePath.slice(1).replaceAll("/", ".") || String(error.validationContext),
        message
      }))
    );
  }
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new AppError("PAYLOAD_TOO_LARGE", `body exceeds the limit of ${MAX_JSON_BODY_BYTES / 1024} KB`, {
      limitMegabytes: MAX_JSON_BODY_BYTES / BYTES_PER_MEGABYTE
    });
  }
  if (error.statusCode && error.statusCode < 500) return new AppError("VALIDATION_FAILED", error.message);
  return new AppError("INTERNAL_ERROR", "internal server error");
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message, details } = convertToAppError(error);
    if (code === "INTERNAL_ERROR") request.log.error({ err: error }, "request failed");
    return reply.status(errorStatuses[code]).send({ error: { code, message, details } });
  });

  app.setNotFoundHandler(async (request) => {
    throw createNotFoundError("route", `${request.method} ${request.url}`);
  });
}
