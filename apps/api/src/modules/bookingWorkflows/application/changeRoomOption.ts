import type { RoomOption, RoomOptionRequest } from "@rueda/shared/schemas/events";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireRoomOption, updateRoomOption } from "../../events/index.ts";
import { offerFreeBeds } from "../../waitlist/index.ts";

/** Added capacity goes to the waiting list first. */
export function changeRoomOption(
  dependencies: Dependencies,
  changes: Partial<RoomOptionRequest> & { id: string }
): Promise<RoomOption> {
  return runTransaction(dependencies.database, async (transaction) => {
    await updateRoomOption(transaction, changes);
    await offerFreeBeds(transaction, dependencies, changes.id);
    return (await requireRoomOption(transaction, changes.id)).roomOption;
  });
}
