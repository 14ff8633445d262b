import type { PushTokenRequest, User } from "@rueda/shared/schemas/accounts";
import { and, eq, gt, inArray, lte, ne, or, sql, type Placeholder } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { selectJsonObject } from "../../../database/jsonRows.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { authSessions, users } from "./tables.ts";
import { userColumns } from "./userRepository.ts";

export interface Identity {
  authSessionId: string;
  user: User;
}

const selectSessionUser = prepareQuery("select_session_user", (executor) =>
  executor
    .select({ user: selectJsonObject(userColumns) })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(and(eq(authSessions.id, sql.placeholder("authSessionId")), sql`${users.deletedAt} is null`))
);

export async function findIdentity(executor: Executor, authSessionId: string): Promise<Identity | undefined> {
  const [row] = await selectSessionUser(executor).execute({ authSessionId });
  return row && { authSessionId, user: row.user };
}

const insertSessionRow = prepareWrite("insert_auth_session", authSessions, (executor, row) =>
  executor.insert(authSessions).values(row).returning({ id: authSessions.id })
);

export async function insertAuthSession(
  executor: Executor,
  values: typeof authSessions.$inferInsert
): Promise<string> {
  return getSingleRow(await insertSessionRow(executor, values)).id;
}

function hasRefreshToken(tokenHash: string | Placeholder) {
  return or(
    eq(authSessions.refreshTokenHash, tokenHash),
    eq(authSessions.previousRefreshTokenHash, tokenHash)
  );
}

const updateSessionByToken = prepareWrite("update_session_by_token", authSessions, (executor, changes) =>
  executor
    .update(authSessions)
    .set(changes)
    .where(
      and(
        hasRefreshToken(sql.placeholder("presentedHash")),
        gt(authSessions.expiresAt, sql.placeholder("now"))
      )
    )
    .returning({ id: authSessions.id })
);

/** Returns the id of the unexpired session that accepts `presentedHash`, if there is one. */
export async function rotateRefreshToken(
  executor: Executor,
  {
    presentedHash,
    nextHash,
    now,
    expiresAt
  }: { presentedHash: string; nextHash: string; now: string; expiresAt: string }
): Promise<string | undefined> {
  const changes = { refreshTokenHash: nextHash, previousRefreshTokenHash: presentedHash, expiresAt };
  const [session] = await updateSessionByToken(executor, changes, { presentedHash, now });
  return session?.id;
}

/** Returns the id of the session's user, if there was such a session. */
export async function deleteAuthSession(
  executor: Executor,
  authSessionId: string
): Promise<string | undefined> {
  const [session] = await executor.delete(authSessions).where(eq(authSessions.id, authSessionId)).returning();
  return session?.userId;
}

/** Returns the id of the session's user, if there was such a session. */
export async function deleteAuthSessionByToken(
  executor: Executor,
  refreshTokenHash: string
): Promise<string | undefined> {
  const [session] = await executor.delete(authSessions).where(hasRefreshToken(refreshTokenHash)).returning();
  return session?.userId;
}

export async function deleteUserAuthSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(authSessions).where(eq(authSessions.userId, userId));
}

/** Returns the number of deleted sessions. */
export async function deleteOtherAuthSessions(
  executor: Executor,
  { user, authSessionId }: Identity
): Promise<number> {
  const { rowCount } = await executor
    .delete(authSessions)
    .where(and(eq(authSessions.userId, user.id), ne(authSessions.id, authSessionId)));
  return rowCount ?? 0;
}

export async function deleteExpiredAuthSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(authSessions).where(lte(authSessions.expiresAt, now.toISOString()));
}

export async function deletePushTokens(executor: Executor, tokens: string[]): Promise<void> {
  await executor
    .update(authSessions)
    .set({ pushToken: null, pushPlatform: null })
    .where(inArray(authSessions.pushToken, tokens));
}

/** A device's token belongs to the last session that registered it. */
export async function movePushToken(
  transaction: Transaction,
  authSessionId: string,
  { token, platform }: PushTokenRequest
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
  await deletePushTokens(transaction, [token]);
  await transaction
    .update(authSessions)
    .set({ pushToken: token, pushPlatform: platform })
    .where(eq(authSessions.id, authSessionId));
}

export async function listPushTokens(executor: Executor, userIds: string[]) {
  const sessions = await executor
    .select({
      userId: authSessions.userId,
      token: authSessions.pushToken,
      platform: authSessions.pushPlatform
    })
    .from(authSessions)
    .where(inArray(authSessions.userId, userIds));
  return sessions.flatMap(({ userId, token, platform }) =>
    token && platform ? [{ userId, token, platform }] : []
  );
}
