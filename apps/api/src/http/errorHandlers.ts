import type { Socket } from "node:net";

import { errorStatuses, type ErrorBody } from "@rueda/shared/errors";
import { BYTES_PER_MEGABYTE, MAX_JSON_BODY_BYTES } from "@rueda/shared/limits";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { AppError, createNotFoundError, createValidationError } from "../appError.ts";
import { isDatabaseTimeout } from "../database/rows.ts";

const BUSY_RETRY_AFTER_SECONDS = 3;

function convertToAppError(error: FastifyError): AppError {
  if (error instanceof AppError) return error;
  if (isDatabaseTimeout(error)) return new AppError("SERVER_BUSY", "a database query timed out");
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

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertToAppError(error);
  if (code === "INTERNAL_ERROR") request.log.error({ err: error }, "request failed");
  if (isDatabaseTimeout(error)) request.log.warn({ err: error }, "database query timed out");
  if (code === "SERVER_BUSY") reply.header("retry-after", BUSY_RETRY_AFTER_SECONDS);
  reply.status(errorStatuses[code]).send({ error: { code, message, details } });
}

export async function handleUnknownRoute(request: FastifyRequest): Promise<never> {
  throw createNotFoundError("route", `${request.method} ${request.url}`);
}

/** Answers a request that Node's HTTP parser refused, for which Fastify has no reply object. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const errorBody: ErrorBody = {
    code: "VALIDATION_FAILED",
    message: `malformed HTTP request (${error.code})`
  };
  const body = JSON.stringify({ error: errorBody });
  const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
  if (socket.writable) socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
