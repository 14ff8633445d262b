import { DrizzleQueryError } from "drizzle-orm";
import { LogController, type FastifyReply, type FastifyRequest } from "fastify";
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

/** Keeps only known fields: libraries attach rows, URLs and connection options to their errors. */
function serializeError(error: unknown): object {
  // A DrizzleQueryError quotes its bound parameters in its message and its stack.
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (typeof error !== "object" || error === null) return { type: typeof error, message: String(error) };
  // pg-boss emits plain objects that have an error's fields.
  const { name, code, message, stack, cause } = error as Partial<NodeJS.ErrnoException>;
  return { type: name, code, message, stack, cause: cause === undefined ? undefined : serializeError(cause) };
}

/** Logs the route pattern, because the URL can hold search text. */
function serializeRequest({ method, routeOptions, ip }: FastifyRequest): object {
  return { method, route: routeOptions.url, address: ip };
}

/** Logs one line per request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, "request errored");
    else reply.log.info(fields, "request completed");
  }
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: serializeRequest },
      // @fastify/websocket logs the URL of a refused upgrade as `path`.
      redact: { paths: ["path"], remove: true }
    },
    destination
  );
}
