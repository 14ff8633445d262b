import type { User, UserListQuery } from "@rueda/shared/schemas/accounts";
import { and, desc, eq, gt, isNotNull, ne, or, sql } from "drizzle-orm";

import { AppError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { selectJsonObject } from "../../../database/jsonRows.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { buildSearchVector, containsDigits, matchesPersonQuery } from "../../../database/nameSearch.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { users } from "./tables.ts";

type UserValues = Omit<typeof users.$inferInsert, "searchVector">;

export const publicProfileColumns = {
  id: users.id,
  name: users.name,
  photoUrl: users.photoUrl,
  city: users.city
};

export const userColumns = {
  ...publicProfileColumns,
  email: users.email,
  phone: users.phone,
  role: users.role,
  language: users.language,
  listed: users.listed,
  isSubscribedToNewEvents: users.isSubscribedToNewEvents,
  biometricEnabled: users.biometricEnabled
};

const isActiveAccount = sql`(${users.deletedAt} is null and ${users.isRegistered})`;
const hasContactDetails = ne(users.name, "");

const insertUserRow = prepareWrite("insert_user", users, (executor, row) =>
  executor.insert(users).values(row).onConflictDoNothing().returning(userColumns)
);

/** Returns undefined when the e-mail address is taken. */
export async function insertUser(executor: Executor, values: UserValues): Promise<User | undefined> {
  const [user] = await insertUserRow(executor, { ...values, searchVector: buildSearchVector(values.name) });
  return user;
}

/** Returns undefined when the user has no active account. */
export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserValues>
): Promise<User | undefined> {
  const searchVector = changes.name === undefined ? users.searchVector : buildSearchVector(changes.name);
  const [user] = await executor
    .update(users)
    .set({ ...changes, searchVector })
    .where(and(eq(users.id, userId), isActiveAccount))
    .returning(userColumns);
  return user;
}

const selectUsers = prepareQuery("select_users", (executor) =>
  executor
    .select(userColumns)
    .from(users)
    .where(and(matchesAnyValue(users.id, "userIds"), isActiveAccount))
);

/** Omits deleted accounts and unregistered attendees. */
export function listUsersByIds(executor: Executor, userIds: string[]): Promise<User[]> {
  return selectUsers(executor).execute({ userIds });
}

export async function findUser(executor: Executor, userId: string): Promise<User | undefined> {
  const [user] = await listUsersByIds(executor, [userId]);
  return user;
}

/** Includes a deleted user whose name and phone number are still retained. */
export async function findContactableUser(executor: Executor, userId: string): Promise<User | undefined> {
  const [user] = await executor
    .select(userColumns)
    .from(users)
    .where(and(eq(users.id, userId), hasContactDetails));
  return user;
}

/** The deleted users that still have a name and a phone number, or were deleted after `deletedAfter`. */
export function listIncompleteDeletions(executor: Executor, deletedAfter: Date) {
  const isRecent = gt(users.deletedAt, deletedAfter.toISOString());
  return executor
    .select({ id: users.id, isRecent: sql<boolean>`${isRecent}` })
    .from(users)
    .where(and(isNotNull(users.deletedAt), or(hasContactDetails, isRecent)));
}

export async function eraseContactDetails(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(users)
    .set({ name: "", searchVector: "", phone: "" })
    .where(and(eq(users.id, userId), isNotNull(users.deletedAt), hasContactDetails));
}

/** Returns undefined when the user has no active account. */
export async function lockUserForUpdate(transaction: Transaction, userId: string): Promise<User | undefined> {
  const [user] = await transaction
    .select(userColumns)
    .from(users)
    .where(and(eq(users.id, userId), isActiveAccount))
    .for("no key update");
  return user;
}

const selectUserForShare = prepareQuery("select_user_for_share", (executor) =>
  executor
    .select({ user: selectJsonObject(userColumns) })
    .from(users)
    .where(and(eq(users.id, sql.placeholder("userId")), isActiveAccount))
    .for("share")
);

/**
 * Delays the user's deletion until the transaction ends, so that the deletion sees its rows. Call it before
 * any other lock. Returns undefined when the user has no active account.
 */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<User | undefined> {
  const [row] = await selectUserForShare(transaction).execute({ userId });
  return row?.user;
}

/** `lockActiveUser` for the requesting user. */
export async function requireActiveUser(transaction: Transaction, userId: string): Promise<void> {
  if (!(await lockActiveUser(transaction, userId))) {
    throw new AppError("UNAUTHENTICATED", `user ${userId} is deleted`);
  }
}

export async function findCredentials(executor: Executor, email: string) {
  const [credentials] = await executor
    .select({ user: userColumns, passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.email, email), isActiveAccount));
  return credentials;
}

/** Serializes role changes and account deletions. A row lock here would deadlock with `lockActiveUser`. */
export async function lockRoles(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rueda:roles'))`);
}

export async function listStaffIds(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ id: users.id }).from(users).where(eq(users.role, "staff"));
  return rows.map((row) => row.id);
}

export async function searchUsers(executor: Executor, listQuery: UserListQuery): Promise<Page<User>> {
  const { query, role, limit } = listQuery;
  const rows = await executor
    .select({ ...userColumns, serialNumber: users.serialNumber })
    .from(users)
    .where(
      and(
        isActiveAccount,
        isBeforeCursor(users.serialNumber, listQuery),
        role && eq(users.role, role),
        query
          ? or(
              matchesPersonQuery(
                {
                  searchVector: users.searchVector,
                  matchesPhone: (digits) => containsDigits(users.phone, digits)
                },
                query
              ),
              eq(users.email, query.toLowerCase())
            )
          : undefined
      )
    )
    .orderBy(desc(users.serialNumber))
    .limit(limit + 1);
  return buildPage(rows, listQuery, (row) => row.serialNumber);
}

export async function findUserByEmail(executor: Executor, email: string): Promise<User | undefined> {
  return (await findCredentials(executor, email))?.user;
}
