import { and, eq } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { boardings, type BoardingRow } from "./tables.ts";

export async function findBoarding(executor: Executor, boardingId: string): Promise<BoardingRow | undefined> {
  const [boarding] = await executor.select().from(boardings).where(eq(boardings.id, boardingId));
  return boarding;
}

/** Returns the first row with `boarding.id`, and throws when that has another route, scanner or code. */
export async function insertOrFindBoarding(
  transaction: Transaction,
  boarding: typeof boardings.$inferInsert
): Promise<BoardingRow> {
  await transaction.insert(boardings).values(boarding).onConflictDoNothing();
  const storedBoarding = getSingleRow(
    await transaction.select().from(boardings).where(eq(boardings.id, boarding.id))
  );
  requireSameRequest(storedBoarding, pick(boarding, ["routeId", "scannerId", "tokenHash"]));
  return storedBoarding;
}

export async function setAdmission(
  transaction: Transaction,
  boardingId: string,
  admission: BoardingRow["admission"]
): Promise<void> {
  await transaction.update(boardings).set({ admission }).where(eq(boardings.id, boardingId));
}

export async function undoPassengerBoardings(
  transaction: Transaction,
  routeId: string,
  bookingId: string
): Promise<void> {
  await transaction
    .update(boardings)
    .set({ admission: "undone" })
    .where(
      and(
        eq(boardings.routeId, routeId),
        eq(boardings.bookingId, bookingId),
        eq(boardings.admission, "admitted")
      )
    );
}
