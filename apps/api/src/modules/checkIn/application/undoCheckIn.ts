import type { Guest } from "@rueda/shared/schemas/checkIn";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory, setCheckedInAt } from "../../bookings/index.ts";
import { lockGuestByBookingId } from "../infrastructure/guestRepository.ts";
import { undoAdmissions } from "../infrastructure/scanRepository.ts";
import type { DoorInput } from "./doorInput.ts";

/** Changes nothing when the booking is not checked in. */
export function undoCheckIn(
  { database, clock }: Dependencies,
  { user, eventId, bookingId }: DoorInput & { bookingId: string }
): Promise<Guest> {
  return runTransaction(database, async (transaction) => {
    const guest = await lockGuestByBookingId(transaction, bookingId);
    if (guest?.eventId !== eventId) throw createNotFoundError("booking", bookingId);
    if (!guest.checkedInAt) return guest;

    const now = clock.now();
    await undoAdmissions(transaction, bookingId, now);
    await setCheckedInAt(transaction, bookingId, null);
    await recordBookingHistory(transaction, { bookingId, action: "check_in_undone", actorId: user.id }, now);
    return { ...guest, checkedInAt: null };
  });
}
