import type { IncomingMessage, Server, ServerResponse } from "node:http";

import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

// Values for a route's `config`. A route without one requires a signed-in user.
export const publicAccess = { access: "public" } as const;
export const unlimitedPublicAccess = { ...publicAccess, rateLimit: false } as const;
export const optionalAccess = { access: "optional" } as const;
export const priorityAccess = { hasPriority: true } as const;
export const staffAccess = { access: "staff" } as const;

export function buildResponseSchema<Schema extends z.ZodType>(schema: Schema) {
  return { 200: z.object({ data: schema }) };
}

export function buildPageResponseSchema<Schema extends z.ZodType>(itemSchema: Schema) {
  return { 200: z.object({ data: z.array(itemSchema), nextCursor: z.string().nullable() }) };
}

export const emptyResponse = buildResponseSchema(z.null());

/** Part of the `schema` of a route that calls `readUploadedFile`. */
export const fileUploadSchema = { consumes: ["multipart/form-data"] };
