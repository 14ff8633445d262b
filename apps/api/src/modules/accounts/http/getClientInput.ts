import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";

import type { ClientInput } from "../application/attemptLimits.ts";

/** An IPv6 address is reduced to its subnet, within which a client can choose any address. */
export function getClientInput({ ip }: Pick<FastifyRequest, "ip">): ClientInput {
  return { clientAddress: normalizeIP(ip) };
}
