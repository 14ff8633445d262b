import { z } from "zod";

// Spread one into a request schema. On a mismatch the server answers 409 and stores nothing.

export const expectedTotalField = { expectedTotalCents: z.int().min(0).optional() };
export const expectedOutstandingField = { expectedOutstandingCents: z.int().min(0).optional() };
export const expectedVersionField = { expectedVersion: z.int().min(0).optional() };

/** The query string of a `DELETE`, which has no body. */
export const expectedVersionQuerySchema = z.object({
  expectedVersion: z.coerce.number().int().min(0).optional()
});
export type ExpectedVersionQuery = z.infer<typeof expectedVersionQuerySchema>;
