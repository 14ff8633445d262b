import { AppError } from "../../../appError.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";

/** Items are read without a lock, so staff can delete one before a booking references it. */
export function throwMissingItemError(error: unknown): never {
  throw isForeignKeyViolation(error)
    ? new AppError("NOT_FOUND", "an item of the booking has been deleted")
    : error;
}
