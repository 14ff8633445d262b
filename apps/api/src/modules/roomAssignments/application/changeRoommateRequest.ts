import type { RoommateRequest } from "@rueda/shared/schemas/roomAssignments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockEditableBooking, saveDetailsEdit, type BookingInput } from "../../bookings/index.ts";

/** Changes the suggestions only. Confirmed roommates stay together until staff separate them. */
export function changeRoommateRequest(
  { database, clock }: Dependencies,
  input: BookingInput & RoommateRequest
): Promise<void> {
  const changes = { roommateName: input.roommateName || null };
  return runTransaction(database, async (transaction) => {
    const booking = await lockEditableBooking(transaction, input);
    if (booking.roomType !== "shared_double") {
      throw new AppError("ROOM_ASSIGNMENT_INVALID", `booking ${booking.id} has roomType ${booking.roomType}`);
    }
    if (changes.roommateName === booking.roommateName) return;
    await saveDetailsEdit(
      transaction,
      booking,
      { ...input, action: "roommate_request_changed", changes },
      clock.now()
    );
  });
}
