import type { User } from "@rueda/shared/schemas/accounts";
import type { AnswerConnectionRequest, Connection } from "@rueda/shared/schemas/attendees";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  deleteConnection,
  lockConnection,
  updateConnectionState
} from "../infrastructure/connectionRepository.ts";

interface ConnectionInput {
  user: User;
  connectionId: string;
}

export function answerConnection(
  { database }: Dependencies,
  { user, connectionId, state }: AnswerConnectionRequest & ConnectionInput
): Promise<Connection> {
  return runTransaction(database, async (transaction) => {
    const connection = await lockConnection(transaction, connectionId, user.id);
    if (!connection) throw createNotFoundError("connection", connectionId);
    if (connection.toUserId !== user.id) {
      throw new AppError(
        "FORBIDDEN",
        `only toUserId ${connection.toUserId} can answer connection ${connectionId}`
      );
    }
    return updateConnectionState(transaction, connectionId, state);
  });
}

/** Ends a connection or withdraws a request. A declined request is retained, so that it cannot be sent again. */
export function removeConnection(
  { database }: Dependencies,
  { user, connectionId }: ConnectionInput
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const connection = await lockConnection(transaction, connectionId, user.id);
    if (!connection) throw createNotFoundError("connection", connectionId);
    if (connection.state !== "declined") await deleteConnection(transaction, connectionId);
  });
}
