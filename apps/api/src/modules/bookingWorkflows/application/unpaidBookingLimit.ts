import { createHmac } from "node:crypto";

import { AppError } from "../../../appError.ts";
import type { Settings } from "../../../config.ts";
import type { Transaction } from "../../../database/connection.ts";
import { lockAndCountAddressBookings } from "../../bookings/index.ts";

/** A keyed hash, from which a database dump reveals neither the address nor its use at another event. */
export function hashClientAddress({ tokenSecret }: Settings, eventId: string, clientAddress: string): string {
  return createHmac("sha256", tokenSecret)
    .update(`booking address:${eventId}:${clientAddress}`)
    .digest("base64url");
}

/**
 * A booking that is not paid by card holds its bed for days, so one client could otherwise hold them all.
 * Call it after the insert: the count includes the new bookings, companions too.
 */
export async function requireUnpaidBookingAllowance(
  transaction: Transaction,
  { maxUnpaidBookingsPerAddress }: Settings,
  addressHash: string
): Promise<void> {
  const bookingCount = await lockAndCountAddressBookings(transaction, addressHash);
  if (bookingCount > maxUnpaidBookingsPerAddress) {
    throw new AppError(
      "TOO_MANY_UNPAID_BOOKINGS",
      `bookingCount ${bookingCount} exceeds maxUnpaidBookingsPerAddress ${maxUnpaidBookingsPerAddress}`
    );
  }
}
