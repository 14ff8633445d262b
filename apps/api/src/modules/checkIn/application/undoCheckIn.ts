import type { Guest, UndoCheckInQuery } from "@rueda/shared/schemas/checkIn";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory, setCheckedInAt } from "../../bookings/index.ts";
import { lockGuestByBookingId } from "../infrastructure/guestRepository.ts";
import { undoAdmissions } from "../infrastructure/scanRepository.ts";
import type { DoorInput } from "./doorInput.ts";

/** Changes nothing when the booking is not checked in. */
export function undoCheckIn(
  { database, clock }: Dependencies,
  { user, eventId, bookingId, expectedCheckedInAt }: DoorInput & UndoCheckInQuery & { bookingId: string }
): Promise<Guest> {
  return runTransaction(database, async (transaction) => {
    const guest = await lockGuestByBookingId(transaction, bookingId);
    if (guest?.eventId !== eventId) throw createNotFoundError("booking", bookingId);
    if (!guest.checkedInAt) return guest;
    if (expectedCheckedInAt && Date.parse(expectedCheckedInAt) !== Date.parse(guest.checkedInAt)) {
      const message = `checkedInAt ${guest.checkedInAt} differs from expectedCheckedInAt ${expectedCheckedInAt}`;
      throw new AppError("CHECK_IN_CHANGED", message);
    }

    const now = clock.now();
    await undoAdmissions(transaction, bookingId, now);
    await setCheckedInAt(transaction, bookingId, null);
    await recordBookingHistory(transaction, { bookingId, action: "check_in_undone", actorId: user.id }, now);
    return { ...guest, checkedInAt: null };
  });
}
