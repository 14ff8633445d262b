import type { User } from "@rueda/shared/schemas/accounts";
import type {
  AnswerConnectionRequest,
  Connection,
  ConnectionPrecondition
} from "@rueda/shared/schemas/attendees";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  deleteConnection,
  lockConnection,
  updateConnectionState
} from "../infrastructure/connectionRepository.ts";

interface ConnectionInput extends ConnectionPrecondition {
  user: User;
  connectionId: string;
}

function requireExpectedState({ id, state }: Connection, expectedState = state): void {
  if (state === expectedState) return;
  throw new AppError(
    "CONNECTION_ALREADY_ANSWERED",
    `state ${state} of connection ${id} differs from expectedState ${expectedState}`
  );
}

export function answerConnection(
  { database }: Dependencies,
  { user, connectionId, state, expectedState }: AnswerConnectionRequest & ConnectionInput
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
    if (connection.state === state) return connection;
    requireExpectedState(connection, expectedState);
    return updateConnectionState(transaction, connectionId, state);
  });
}

/** Ends a connection or withdraws a request. A declined request is retained, so that it cannot be sent again. */
export function removeConnection(
  { database }: Dependencies,
  { user, connectionId, expectedState }: ConnectionInput
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const connection = await lockConnection(transaction, connectionId, user.id);
    if (!connection) throw createNotFoundError("connection", connectionId);
    requireExpectedState(connection, expectedState);
    if (connection.state !== "declined") await deleteConnection(transaction, connectionId);
  });
}
