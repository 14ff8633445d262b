import type { ServerFrame } from "@rueda/shared/schemas/realtime";

import { encodeFrame, type Connection } from "./connection.ts";

/** Per process. It bounds the work that one account's access change or frames can cause. */
export const MAX_SOCKETS_PER_ACCOUNT = 10;

export const CLOSE_CODE_TOO_MANY_SOCKETS = 4429;

/** Connections grouped by a string key. */
class ConnectionIndex {
  readonly #groups = new Map<string, Set<Connection>>();

  add(key: string, connection: Connection): void {
    this.#groups.set(key, (this.#groups.get(key) ?? new Set<Connection>()).add(connection));
  }

  delete(key: string, connection: Connection): void {
    const group = this.#groups.get(key);
    group?.delete(connection);
    if (group?.size === 0) this.#groups.delete(key);
  }

  get(key: string): ReadonlySet<Connection> {
    return this.#groups.get(key) ?? new Set();
  }

  keys(): string[] {
    return [...this.#groups.keys()];
  }
}

/** The authenticated sockets of this process. To reach other processes, publish a signal. */
export class ConnectionRegistry {
  readonly byUserId = new ConnectionIndex();
  readonly byChannel = new ConnectionIndex();
  readonly #channelEmptiedListeners: ((channel: string) => void)[] = [];

  /** `listener` runs when a channel loses its last subscriber. */
  onChannelEmptied(listener: (channel: string) => void): void {
    this.#channelEmptiedListeners.push(listener);
  }

  /** Over the limit, the account's oldest socket is closed: it is the likeliest to have lost its phone. */
  addConnection(connection: Connection, userId: string): void {
    this.byUserId.add(userId, connection);
    for (const oldest of [...this.byUserId.get(userId)].slice(0, -MAX_SOCKETS_PER_ACCOUNT)) {
      this.closeConnection(oldest, CLOSE_CODE_TOO_MANY_SOCKETS);
    }
  }

  /** Also revokes the identity, so that the socket's queued frames are refused. */
  closeConnection(connection: Connection, closeCode: number): void {
    this.removeConnection(connection);
    connection.identity = null;
    connection.socket.close(closeCode);
  }

  addSubscription(connection: Connection, channel: string): void {
    connection.channels.add(channel);
    this.byChannel.add(channel, connection);
  }

  removeSubscription(connection: Connection, channel: string): void {
    connection.channels.delete(channel);
    this.byChannel.delete(channel, connection);
    if (this.byChannel.get(channel).size > 0) return;
    for (const listener of this.#channelEmptiedListeners) listener(channel);
  }

  removeConnection(connection: Connection): void {
    for (const channel of connection.channels) this.removeSubscription(connection, channel);
    if (connection.identity) this.byUserId.delete(connection.identity.user.id, connection);
  }

  sendToChannel(channel: string, frame: ServerFrame): void {
    const encodedFrame = encodeFrame(frame);
    for (const connection of this.byChannel.get(channel)) connection.sendEncodedFrame(encodedFrame);
  }

  sendToUser(userId: string, frame: ServerFrame): void {
    for (const connection of this.byUserId.get(userId)) connection.sendFrame(frame);
  }
}
