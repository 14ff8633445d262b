import { MAX_UNREAD_COUNT } from "@rueda/shared/schemas/chat";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, inArray, lt, notExists, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Executor } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor } from "../../../database/paging.ts";
import { messageReports } from "./tables.ts";

const earlierReports = alias(messageReports, "earlier_reports");

/** A user's second report of one message is ignored. */
export async function insertReport(
  executor: Executor,
  report: typeof messageReports.$inferInsert
): Promise<void> {
  await executor.insert(messageReports).values(report).onConflictDoNothing();
}

/** Selects the first report of each message, so that a later report does not move it between pages. */
function selectFirstReports(executor: Executor, eventId: string | SQLWrapper, pageQuery: PageQuery) {
  const earlierReport = executor
    .select()
    .from(earlierReports)
    .where(
      and(
        eq(earlierReports.messageId, messageReports.messageId),
        lt(earlierReports.serialNumber, messageReports.serialNumber)
      )
    );
  return executor
    .select()
    .from(messageReports)
    .where(
      and(
        eq(messageReports.eventId, eventId),
        isBeforeCursor(messageReports.serialNumber, pageQuery),
        notExists(earlierReport)
      )
    )
    .orderBy(desc(messageReports.serialNumber))
    .limit(pageQuery.limit);
}

export async function listFirstReports(executor: Executor, eventId: string, pageQuery: PageQuery) {
  const rows = await selectFirstReports(executor, eventId, { ...pageQuery, limit: pageQuery.limit + 1 });
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

/** Counts up to `MAX_UNREAD_COUNT`. Await the result, or select it as a correlated subquery. */
export function countReportedMessages(executor: Executor, eventId: string | SQLWrapper) {
  return executor.$count(
    selectFirstReports(executor, eventId, { limit: MAX_UNREAD_COUNT }).as("first_reports")
  );
}

export function listReports(executor: Executor, messageIds: string[]) {
  return executor
    .select()
    .from(messageReports)
    .where(inArray(messageReports.messageId, messageIds))
    .orderBy(messageReports.serialNumber);
}

/** Returns those of `messageIds` that have an open report. */
export async function filterReportedMessageIds(executor: Executor, messageIds: string[]): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ messageId: messageReports.messageId })
    .from(messageReports)
    .where(sql`${messageReports.messageId} = any(${sql.param(messageIds)})`);
  return rows.map((row) => row.messageId);
}

export async function deleteReports(executor: Executor, messageId: string): Promise<void> {
  await executor.delete(messageReports).where(eq(messageReports.messageId, messageId));
}
