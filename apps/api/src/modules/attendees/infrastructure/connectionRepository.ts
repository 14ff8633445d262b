import type { Connection } from "@rueda/shared/schemas/attendees";
import { and, eq, or, sql, type SQL } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { connections } from "./tables.ts";

export function involvesUser(userId: string): SQL | undefined {
  return or(eq(connections.fromUserId, userId), eq(connections.toUserId, userId));
}

/** The id of the user at the other end of a connection that involves `userId`. */
export function selectPeerId(userId: string): SQL<string> {
  return sql`case when ${connections.fromUserId} = ${userId} then ${connections.toUserId} else ${connections.fromUserId} end`;
}

/** Serializes the requests and blocks between two users, in either direction. */
export async function lockUserPair(transaction: Transaction, userId: string, peerId: string): Promise<void> {
  const pairKey = [userId, peerId].sort().join();
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pairKey}, 0))`);
}

/** Returns undefined unless the connection exists and involves `userId`. */
export async function lockConnection(
  transaction: Transaction,
  connectionId: string,
  userId: string
): Promise<Connection | undefined> {
  const [connection] = await transaction
    .select()
    .from(connections)
    .where(and(eq(connections.id, connectionId), involvesUser(userId)))
    .for("update");
  return connection;
}

export async function lockConnectionBetween(
  transaction: Transaction,
  { eventId, fromUserId, toUserId }: Omit<Connection, "id" | "state">
): Promise<Connection | undefined> {
  const [connection] = await transaction
    .select()
    .from(connections)
    .where(and(eq(connections.eventId, eventId), involvesUser(fromUserId), involvesUser(toUserId)))
    .for("update");
  return connection;
}

/** The ids of the user's direct, accepted connections in the event. */
export async function listConnectedUserIds(
  executor: Executor,
  eventId: string,
  userId: string
): Promise<string[]> {
  const rows = await executor
    .select({ peerId: selectPeerId(userId) })
    .from(connections)
    .where(and(eq(connections.eventId, eventId), eq(connections.state, "accepted"), involvesUser(userId)));
  return rows.map((row) => row.peerId);
}

export async function insertConnection(
  executor: Executor,
  values: Omit<Connection, "id">
): Promise<Connection> {
  return getSingleRow(await executor.insert(connections).values(values).returning());
}

export async function updateConnectionState(
  executor: Executor,
  connectionId: string,
  state: Connection["state"]
): Promise<Connection> {
  return getSingleRow(
    await executor.update(connections).set({ state }).where(eq(connections.id, connectionId)).returning()
  );
}

export async function deleteConnection(executor: Executor, connectionId: string): Promise<void> {
  await executor.delete(connections).where(eq(connections.id, connectionId));
}

export async function deleteConnectionsBetween(
  executor: Executor,
  userId: string,
  peerId: string
): Promise<void> {
  await executor.delete(connections).where(and(involvesUser(userId), involvesUser(peerId)));
}

export async function deleteUserConnections(executor: Executor, userId: string): Promise<void> {
  await executor.delete(connections).where(involvesUser(userId));
}
