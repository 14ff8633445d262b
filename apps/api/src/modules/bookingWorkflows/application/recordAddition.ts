import type { Transaction } from "../../../database/connection.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import type { BookingInput } from "../../bookings/index.ts";
import { insertOrFindExtraOrder } from "../infrastructure/extraOrderRepository.ts";

/** Stores the id of a request that adds items. `request` excludes its precondition, which a repeat may change. */
export async function recordAddition(
  transaction: Transaction,
  { user, bookingId }: BookingInput,
  request: { id: string }
): Promise<{ isRepeat: boolean }> {
  const order = { id: request.id, requestHash: hashRequest({ ...request, bookingId, userId: user.id }) };
  const earlierOrder = await insertOrFindExtraOrder(transaction, order);
  if (earlierOrder) requireSameRequest(earlierOrder, order);
  return { isRepeat: earlierOrder !== undefined };
}
