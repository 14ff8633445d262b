import type { ErrorBody, ErrorCode } from "@rueda/shared/errors";
import type { ZodError } from "zod";

/** An expected failure. `code` selects both the HTTP status and the text that the app shows. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorBody["details"];

  constructor(code: ErrorCode, message: string, details?: ErrorBody["details"]) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Also reports a record that the user may not see, so that its existence is not revealed. */
export function createNotFoundError(entityName: string, id: string): AppError {
  return new AppError("NOT_FOUND", `${entityName} ${id} does not exist`);
}

export function createValidationError(issues: { field: string; message: string }[]): AppError {
  const message = issues.map((issue) => `${issue.field}: ${issue.message}`).join("; ");
  return new AppError("VALIDATION_FAILED", message, { issues });
}

export function convertZodError(error: ZodError): AppError {
  return createValidationError(error.issues.map(({ path, message }) => ({ field: path.join("."), message })));
}
