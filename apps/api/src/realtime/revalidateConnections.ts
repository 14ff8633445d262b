import type { User } from "@rueda/shared/schemas/accounts";
import { CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";

import { AppError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { findIdentity } from "../modules/accounts/index.ts";
import type { Connection } from "./connection.ts";
import type { Realtime } from "./realtime.ts";

async function revalidateSubscriptions(
  realtime: Realtime,
  connection: Connection,
  user: User
): Promise<void> {
  for (const channel of connection.channels) {
    try {
      await realtime.requireChannelAccess(user, channel);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      realtime.connections.removeSubscription(connection, channel);
      connection.sendFrame({ type: "unsubscribed", channel });
    }
  }
}

/** Closes the user's sockets whose auth session has ended and drops subscriptions that are now refused. */
export async function revalidateConnections(
  { database }: Dependencies,
  realtime: Realtime,
  userId: string
): Promise<void> {
  for (const connection of realtime.connections.byUserId.get(userId)) {
    const identity = connection.identity && (await findIdentity(database, connection.identity.authSessionId));
    if (identity) {
      connection.identity = identity;
      await revalidateSubscriptions(realtime, connection, identity.user);
    } else {
      realtime.connections.removeConnection(connection);
      connection.identity = null;
      connection.socket.close(CLOSE_CODE_UNAUTHENTICATED);
    }
  }
}
