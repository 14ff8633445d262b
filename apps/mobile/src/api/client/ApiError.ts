import type { ErrorCode } from "@rueda/shared/errors";

export interface ApiError {
  /** A code of the server, or one that the app raises itself. */
  code: ErrorCode | "GUEST_LIST_MISSING" | "OFFLINE" | "TIMEOUT";
  message: string;
  details?: Record<string, unknown>;
  /** The HTTP status. Absent unless the API itself responded. */
  status?: number;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "code" in error && "message" in error;
}

/** True when the server rejected the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  if (!isApiError(error) || error.status === undefined) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
