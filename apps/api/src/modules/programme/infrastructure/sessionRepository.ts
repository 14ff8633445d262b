import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { eq, inArray, max, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { programmeSessions } from "./tables.ts";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters, and quick to build. */
const BATCH_ROW_COUNT = 500;

export function listSessions(executor: Executor, eventId: string): Promise<ProgrammeSession[]> {
  return executor
    .select()
    .from(programmeSessions)
    .where(eq(programmeSessions.eventId, eventId))
    .orderBy(programmeSessions.start, programmeSessions.room, programmeSessions.title, programmeSessions.id);
}

export async function countProgrammeSessions(executor: Executor, eventId: string): Promise<number> {
  return executor.$count(programmeSessions, eq(programmeSessions.eventId, eventId));
}

export async function findSession(
  executor: Executor,
  sessionId: string
): Promise<ProgrammeSession | undefined> {
  const [session] = await executor
    .select()
    .from(programmeSessions)
    .where(eq(programmeSessions.id, sessionId));
  return session;
}

export async function requireSession(executor: Executor, sessionId: string): Promise<ProgrammeSession> {
  const session = await findSession(executor, sessionId);
  if (!session) throw createNotFoundError("programme session", sessionId);
  return session;
}

/** Null when the event has no session. */
export async function getLastSessionEnd(executor: Executor, eventId: string): Promise<string | null> {
  const rows = await executor
    .select({ end: max(programmeSessions.end) })
    .from(programmeSessions)
    .where(eq(programmeSessions.eventId, eventId));
  return getSingleRow(rows).end;
}

/** Inserts each session, or overwrites the one with its `id`. */
export async function upsertSessions(executor: Executor, sessions: ProgrammeSession[]): Promise<void> {
  for (const batch of chunk(sessions, BATCH_ROW_COUNT)) {
    await executor
      .insert(programmeSessions)
      .values(batch)
      .onConflictDoUpdate({
        target: programmeSessions.id,
        set: {
          title: sql`excluded.title`,
          start: sql`excluded.start`,
          end: sql`excluded.end`,
          room: sql`excluded.room`,
          teacher: sql`excluded.teacher`,
          level: sql`excluded.level`,
          version: sql`excluded.version`
        }
      });
  }
}

export async function deleteSessionRows(executor: Executor, sessionIds: string[]): Promise<void> {
  for (const batch of chunk(sessionIds, BATCH_ROW_COUNT)) {
    await executor.delete(programmeSessions).where(inArray(programmeSessions.id, batch));
  }
}
