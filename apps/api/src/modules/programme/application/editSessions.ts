import { randomUUID } from "node:crypto";

import type { ProgrammeSession, SessionRequest } from "@rueda/shared/schemas/programme";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { getSessionKey } from "../domain/sessionKeys.ts";
import {
  deleteSessionRow,
  listSessions,
  requireSession,
  upsertSessions
} from "../infrastructure/sessionRepository.ts";
import { changeProgramme } from "./changeProgramme.ts";

async function saveSession(transaction: Transaction, session: ProgrammeSession): Promise<ProgrammeSession> {
  const key = getSessionKey(session);
  const storedSessions = await listSessions(transaction, session.eventId);
  const duplicate = storedSessions.find(
    (stored) => stored.id !== session.id && getSessionKey(stored) === key
  );
  if (duplicate) {
    throw new AppError("SESSION_DUPLICATE", `session ${duplicate.id} has the same title, start and room`);
  }
  return getSingleRow(await upsertSessions(transaction, [session]));
}

export function createSession(
  { database }: Dependencies,
  request: SessionRequest & { eventId: string }
): Promise<ProgrammeSession> {
  return changeProgramme(database, request.eventId, (transaction) =>
    saveSession(transaction, { ...request, id: randomUUID() })
  );
}

export async function updateSession(
  { database }: Dependencies,
  request: SessionRequest & { id: string }
): Promise<ProgrammeSession> {
  const { eventId } = await requireSession(database, request.id);
  return changeProgramme(database, eventId, async (transaction) => {
    // Read again under the lock, so that a concurrent deletion is not undone.
    const stored = await requireSession(transaction, request.id);
    return saveSession(transaction, { ...stored, ...request });
  });
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  const { eventId } = await requireSession(database, sessionId);
  await changeProgramme(database, eventId, (transaction) => deleteSessionRow(transaction, sessionId));
}
