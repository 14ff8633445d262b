import { addHeldRole, findSurplusRole } from "@rueda/shared/rules/danceRoles";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { BookingRow } from "../../bookings/index.ts";
import type { EventRow } from "../../events/index.ts";
import { findUserWaitlistRow, loadRoleAllowance } from "../../waitlist/index.ts";

/**
 * Checks the roles of `bookings` together, against the event's other bookings. The first one's attendee may
 * have a hold. The caller holds the locks of `lockEventRoomOptions`, which serialise these checks.
 */
export async function requireRoleBalance(
  transaction: Transaction,
  event: EventRow,
  bookings: BookingRow[]
): Promise<void> {
  const bookingIds = bookings.map((booking) => booking.id);
  const allowance = await loadRoleAllowance(transaction, event, bookingIds);
  if (!allowance) return;

  const entry = await findUserWaitlistRow(transaction, event.id, getSingleRow(bookings).userId);
  const surplusRole = findSurplusRole(
    entry?.heldUntil ? addHeldRole(allowance, entry.danceRole) : allowance,
    bookings.map((booking) => booking.danceRole)
  );
  if (surplusRole) {
    const message = `danceRole ${surplusRole} exceeds maxRoleImbalance ${event.maxRoleImbalance}`;
    throw new AppError("DANCE_ROLE_FULL", message, { reason: surplusRole });
  }
}
