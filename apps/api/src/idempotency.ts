import { hash } from "node:crypto";

import { isEqual } from "es-toolkit";

import { AppError } from "./appError.ts";

export function createIdempotencyError(id: string): AppError {
  return new AppError("IDEMPOTENCY_CONFLICT", `id ${id} was already used with another body or user`);
}

/** A reused client `id` is a repeat only when the `stored` record has every `expected` value. */
export function requireSameRequest<Stored extends { id: string }>(
  stored: Stored,
  expected: Partial<Stored>
): void {
  if (!isEqual(stored, { ...stored, ...expected })) throw createIdempotencyError(stored.id);
}

/** `request` must come from a Zod schema, which fixes the order of its keys. */
export function hashRequest(request: object): string {
  return hash("sha256", JSON.stringify(request), "base64url");
}
