import { createNotFoundError, createValidationError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockActiveUser, requireActiveUser } from "../../accounts/index.ts";
import { insertBlock } from "../infrastructure/blockRepository.ts";
import { deleteConnectionsBetween, lockUserPair } from "../infrastructure/connectionRepository.ts";
import type { Block } from "../infrastructure/tables.ts";

/** Also ends the two users' connections in every event. Unblocking does not restore them. */
export async function blockUser({ database }: Dependencies, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;
  if (blockedId === blockerId) {
    throw createValidationError([{ field: "id", message: "must not be the requesting user" }]);
  }

  await runTransaction(database, async (transaction) => {
    await requireActiveUser(transaction, blockerId);
    if (!(await lockActiveUser(transaction, blockedId))) throw createNotFoundError("user", blockedId);
    await lockUserPair(transaction, blockerId, blockedId);
    await insertBlock(transaction, block);
    await deleteConnectionsBetween(transaction, blockerId, blockedId);
  });
}
