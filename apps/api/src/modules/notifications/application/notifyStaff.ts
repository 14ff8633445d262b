import { without } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listStaffIds } from "../../accounts/index.ts";
import { notifyUsers, type NotificationRequest } from "./notifyUsers.ts";

/** Notifies every staff account except `actorId`. */
export async function notifyStaff(
  transaction: Transaction,
  dependencies: Dependencies,
  { actorId, target, getText }: Pick<NotificationRequest, "target" | "getText"> & { actorId: string }
): Promise<void> {
  await notifyUsers(transaction, dependencies, {
    userIds: without(await listStaffIds(transaction), actorId),
    target: { ...target, recipientRole: "staff" },
    getText
  });
}
