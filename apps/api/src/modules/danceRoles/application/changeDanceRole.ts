import type { DanceRoleRequest } from "@rueda/shared/schemas/danceRoles";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  lockEditableBooking,
  saveDetailsEdit,
  type BookingInput,
  type BookingRow,
  type DetailsEditor
} from "../../bookings/index.ts";
import { lockEventRoomOptions, requireEvent } from "../../events/index.ts";
import { offerFreeBeds } from "../../waitlist/index.ts";
import { requireRoleBalance } from "./requireRoleBalance.ts";

/** Sets the role of a locked booking. The balance never refuses staff, nor a booking's first role. */
export async function saveDanceRole(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  { danceRole, ...editor }: DanceRoleRequest & DetailsEditor
): Promise<void> {
  if (danceRole === booking.danceRole) return;
  const event = await requireEvent(transaction, booking.eventId);
  if (!event.asksDanceRole)
    throw new AppError("FEATURE_UNAVAILABLE", `event ${event.id} has asksDanceRole false`);

  const now = dependencies.clock.now();
  await saveDetailsEdit(
    transaction,
    booking,
    { ...editor, action: "dance_role_changed", changes: { danceRole } },
    now
  );
  await lockEventRoomOptions(transaction, event.id);
  if (booking.danceRole !== null && editor.user.role !== "staff") {
    await requireRoleBalance(transaction, event, [{ ...booking, danceRole }]);
  }
  await offerFreeBeds(transaction, dependencies, event.id);
}

export function changeDanceRole(
  dependencies: Dependencies,
  input: BookingInput & DanceRoleRequest
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) =>
    saveDanceRole(transaction, dependencies, await lockEditableBooking(transaction, input), input)
  );
}
