import type { User } from "@rueda/shared/schemas/accounts";
import { CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";

import { AppError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { findIdentity } from "../modules/accounts/index.ts";
import type { Realtime } from "./realtime.ts";

async function hasChannelAccess(realtime: Realtime, user: User, channel: string): Promise<boolean> {
  try {
    await realtime.requireChannelAccess(user, channel);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

/** Closes the user's sockets whose auth session has ended and drops subscriptions that are now refused. */
export async function revalidateConnections(
  { database }: Dependencies,
  realtime: Realtime,
  userId: string
): Promise<void> {
  const accessByChannel = new Map<string, boolean>();

  // A copy, so that sockets that open meanwhile cannot prolong the loop.
  for (const connection of [...realtime.connections.byUserId.get(userId)]) {
    const identity = connection.identity && (await findIdentity(database, connection.identity.authSessionId));
    if (!identity || !connection.isOpen) {
      realtime.connections.closeConnection(connection, CLOSE_CODE_UNAUTHENTICATED);
      continue;
    }
    connection.identity = identity;
    for (const channel of [...connection.channels]) {
      const hasAccess =
        accessByChannel.get(channel) ?? (await hasChannelAccess(realtime, identity.user, channel));
      accessByChannel.set(channel, hasAccess);
      if (hasAccess) continue;
      realtime.connections.removeSubscription(connection, channel);
      connection.sendFrame({ type: "unsubscribed", channel });
    }
  }
}
