import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import type { RoleCounts } from "@rueda/shared/schemas/reports";
import { and, count, eq, isNull, notInArray } from "drizzle-orm";

import { countWhere } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { waitlistEntries } from "./tables.ts";

export async function countDanceRoles(
  executor: Executor,
  eventId: string,
  excludedBookingIds: string[] = []
): Promise<RoleCounts> {
  const bookingRows = await executor
    .select({ danceRole: bookings.danceRole, bookedCount: count() })
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), isActiveBooking, notInArray(bookings.id, excludedBookingIds)))
    .groupBy(bookings.danceRole);
  const entryRows = await executor
    .select({
      danceRole: waitlistEntries.danceRole,
      heldCount: count(waitlistEntries.heldUntil),
      waitingCount: countWhere(isNull(waitlistEntries.heldUntil))
    })
    .from(waitlistEntries)
    .where(eq(waitlistEntries.eventId, eventId))
    .groupBy(waitlistEntries.danceRole);

  function getCounts(role: DanceRole) {
    const { bookedCount = 0 } = bookingRows.find((row) => row.danceRole === role) ?? {};
    const { heldCount = 0, waitingCount = 0 } = entryRows.find((row) => row.danceRole === role) ?? {};
    return { bookedCount, heldCount, waitingCount };
  }
  return { leader: getCounts("leader"), follower: getCounts("follower"), both: getCounts("both") };
}
