import type { User } from "@rueda/shared/schemas/accounts";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import type { Dependencies } from "../../../dependencies.ts";
import { requireParticipant } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { listSessions } from "../infrastructure/sessionRepository.ts";
import writeTemplateTask from "./writeTemplateTask.ts";

interface ProgrammeInput {
  user: User;
  eventId: string;
}

export async function getProgramme(
  { database }: Dependencies,
  { user, eventId }: ProgrammeInput
): Promise<ProgrammeSession[]> {
  await requireParticipant(database, eventId, user);
  await requireEvent(database, eventId);
  return listSessions(database, eventId);
}

export async function getImportTemplate(
  { database, worker }: Dependencies,
  { user, eventId }: ProgrammeInput
): Promise<Buffer> {
  const event = await requireEvent(database, eventId);
  const sessions = await listSessions(database, eventId);
  return worker.runTask(writeTemplateTask, { sessions, event, language: user.language });
}
