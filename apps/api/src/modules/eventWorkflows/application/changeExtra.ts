import type { Extra } from "@rueda/shared/schemas/events";
import type { UpdateExtraRequest } from "@rueda/shared/schemas/inventoryRequests";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { sumSoldUnitsBySize } from "../../bookings/index.ts";
import { lockExtra, updateExtra } from "../../events/index.ts";

/** The counters of each size start from the units already sold, which a cancellation returns to that size. */
export function changeExtra(
  { database }: Dependencies,
  { extraId, ...changes }: UpdateExtraRequest & { extraId: string }
): Promise<Extra> {
  return runTransaction(database, async (transaction) => {
    const extra = await lockExtra(transaction, extraId);
    return updateExtra(transaction, extra, changes, await sumSoldUnitsBySize(transaction, extra));
  });
}
