import { randomUUID } from "node:crypto";

import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import type {
  CreateSessionRequest,
  ProgrammeSession,
  UpdateSessionRequest
} from "@rueda/shared/schemas/programme";

import { AppError } from "../../../appError.ts";
import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { getSessionKey } from "../domain/sessionKey.ts";
import {
  deleteSessionRows,
  findSession,
  listSessions,
  requireSession,
  upsertSessions
} from "../infrastructure/sessionRepository.ts";
import { changeProgramme } from "./changeProgramme.ts";
import { notifySessionChanges } from "./notifySessionChanges.ts";

async function saveSession(transaction: Transaction, session: ProgrammeSession): Promise<ProgrammeSession> {
  const key = getSessionKey(session);
  const storedSessions = await listSessions(transaction, session.eventId);
  const duplicate = storedSessions.find(
    (stored) => stored.id !== session.id && getSessionKey(stored) === key
  );
  if (duplicate) {
    throw new AppError("SESSION_DUPLICATE", `session ${duplicate.id} has the same title, start and room`);
  }
  await upsertSessions(transaction, [session]);
  return session;
}

export function createSession(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateSessionRequest & { eventId: string }
): Promise<ProgrammeSession> {
  return changeProgramme(database, fields.eventId, async (transaction) => {
    const stored = await findSession(transaction, id);
    if (!stored) return saveSession(transaction, { ...fields, id, version: 1 });
    requireSameRequest(stored, fields);
    return stored;
  });
}

export async function updateSession(
  dependencies: Dependencies,
  { sessionId, expectedVersion, ...fields }: UpdateSessionRequest & { sessionId: string }
): Promise<ProgrammeSession> {
  const { database } = dependencies;
  const { eventId } = await requireSession(database, sessionId);
  return changeProgramme(database, eventId, async (transaction, event) => {
    const previous = await requireSession(transaction, sessionId);
    const current = await saveSession(transaction, applyVersionedEdit(previous, fields, expectedVersion));
    await notifySessionChanges(transaction, dependencies, event, [{ previous, current }]);
    return current;
  });
}

export async function deleteSession(
  dependencies: Dependencies,
  { sessionId, expectedVersion }: ExpectedVersionQuery & { sessionId: string }
): Promise<void> {
  const { database } = dependencies;
  const { eventId } = await requireSession(database, sessionId);
  await changeProgramme(database, eventId, async (transaction, event) => {
    // A concurrent request may have deleted the session before the event was locked.
    const previous = await findSession(transaction, sessionId);
    if (!previous) return;
    requireExpectedVersion(previous.version, expectedVersion);
    await notifySessionChanges(transaction, dependencies, event, [{ previous, current: null }]);
    await deleteSessionRows(transaction, [sessionId]);
  });
}
