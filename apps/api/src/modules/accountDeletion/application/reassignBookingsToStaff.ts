import { getEventStatus } from "@rueda/shared/rules/eventTime";
import { uniqBy } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { clearBooker, notifyBookingOwners } from "../../bookings/index.ts";
import { bookerDeletedTexts } from "../domain/bookerDeletedTexts.ts";
import { listUnclaimedBookings } from "../infrastructure/listUserBookings.ts";

/** Leaves the bookings that `bookerId` made for others to staff. Their access links keep working. */
export async function reassignBookingsToStaff(
  transaction: Transaction,
  dependencies: Dependencies,
  bookerId: string
): Promise<void> {
  const rows = await listUnclaimedBookings(transaction, bookerId);
  await clearBooker(transaction, bookerId);

  for (const { event } of uniqBy(rows, (row) => row.event.id)) {
    if (getEventStatus(event, dependencies.clock.now()) === "finished") continue;
    await notifyBookingOwners(transaction, dependencies, {
      event,
      kind: "booking_changed",
      bookingIds: rows.filter((row) => row.event.id === event.id).map((row) => row.booking.id),
      getText: (language) => bookerDeletedTexts[language](event.name)
    });
  }
}
