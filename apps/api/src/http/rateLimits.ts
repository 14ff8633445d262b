import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

import { AppError } from "../appError.ts";
import type { Settings } from "../config.ts";
import type { App } from "./routing.ts";

const MAX_COUNTER_COUNT = 50_000;

/** A whole hotel shares one address, so a flood of one public route must not block the others. */
function getCounterKey({ authSessionId, user, ip, routeOptions }: FastifyRequest): string {
  return authSessionId ? user.id : `${normalizeIP(ip)} ${routeOptions.url}`;
}

/** Counts per account on authenticated routes, and per address and route on public ones. */
export async function registerRateLimits(app: App, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: "1 minute",
    cache: MAX_COUNTER_COUNT,
    keyGenerator: getCounterKey,
    max: ({ authSessionId }) =>
      authSessionId ? settings.accountRequestsPerMinute : settings.addressRequestsPerMinute,
    errorResponseBuilder: (_request, { max, after }) =>
      new AppError("RATE_LIMITED", `the limit of ${max} requests is exceeded; retry in ${after}`)
  });
}
