import { and, eq, gt } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import { payments } from "../../payments/index.ts";

/** True when a refund is due on a booking that `payerId` has paid for on behalf of its attendee. */
export async function isRefundDueToPayer(executor: Executor, payerId: string): Promise<boolean> {
  const rows = await executor
    .select({ id: bookings.id })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(
      and(
        eq(payments.payerId, payerId),
        eq(payments.state, "succeeded"),
        eq(payments.beneficiaryId, bookings.userId),
        gt(bookings.refundDueCents, 0)
      )
    )
    .limit(1);
  return rows.length > 0;
}
