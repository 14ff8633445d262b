import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { eq, max, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { programmeSessions } from "./tables.ts";

export function listSessions(executor: Executor, eventId: string): Promise<ProgrammeSession[]> {
  return executor
    .select()
    .from(programmeSessions)
    .where(eq(programmeSessions.eventId, eventId))
    .orderBy(programmeSessions.start, programmeSessions.room, programmeSessions.title);
}

export async function requireSession(executor: Executor, sessionId: string): Promise<ProgrammeSession> {
  const [session] = await executor
    .select()
    .from(programmeSessions)
    .where(eq(programmeSessions.id, sessionId));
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
export function upsertSessions(
  executor: Executor,
  sessions: ProgrammeSession[]
): Promise<ProgrammeSession[]> {
  return executor
    .insert(programmeSessions)
    .values(sessions)
    .onConflictDoUpdate({
      target: programmeSessions.id,
      set: {
        title: sql`excluded.title`,
        start: sql`excluded.start`,
        end: sql`excluded.end`,
        room: sql`excluded.room`,
        teacher: sql`excluded.teacher`,
        level: sql`excluded.level`
      }
    })
    .returning();
}

export async function deleteSessionRow(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(programmeSessions).where(eq(programmeSessions.id, sessionId));
}
