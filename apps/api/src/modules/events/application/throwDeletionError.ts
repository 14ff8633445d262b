import { AppError } from "../../../appError.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";

/** The foreign keys of bookings refuse the deletion of anything that was ever sold. */
export function throwDeletionError(error: unknown, id: string): never {
  throw isForeignKeyViolation(error)
    ? new AppError("ITEM_ALREADY_SOLD", `item ${id} has been sold and cannot be deleted`)
    : error;
}
