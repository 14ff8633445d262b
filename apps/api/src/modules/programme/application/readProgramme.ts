import type { User } from "@rueda/shared/schemas/accounts";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent, requireVisibleEvent } from "../../events/index.ts";
import { listSessions } from "../infrastructure/sessionRepository.ts";
import writeTemplateTask from "./writeTemplateTask.ts";

export async function getProgramme(
  { database }: Dependencies,
  { user, eventId }: { user: User | undefined; eventId: string }
): Promise<ProgrammeSession[]> {
  await requireVisibleEvent(database, eventId, user);
  return listSessions(database, eventId);
}

export async function getImportTemplate(
  { database, worker }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<Buffer> {
  const event = await requireEvent(database, eventId);
  const sessions = await listSessions(database, eventId);
  return worker.runTask(writeTemplateTask, { sessions, event, language: user.language });
}
