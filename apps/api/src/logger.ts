import { DrizzleQueryError } from "drizzle-orm";
import { pino, stdSerializers, type LevelWithSilent, type Logger } from "pino";

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    serializers: {
      // A DrizzleQueryError quotes its bound parameters, so only its cause is logged.
      err: (error: Error) => stdSerializers.err((error instanceof DrizzleQueryError && error.cause) || error)
    },
    redact: { paths: ["err.detail", "err.client"], remove: true }
  });
}
