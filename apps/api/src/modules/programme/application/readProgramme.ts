import type { User } from "@rueda/shared/schemas/accounts";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import type { Dependencies } from "../../../dependencies.ts";
import { requireParticipant } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { listSessions } from "../infrastructure/sessionRepository.ts";
import { writeTemplate } from "../infrastructure/writeTemplate.ts";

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
  { database }: Dependencies,
  { user, eventId }: ProgrammeInput
): Promise<Buffer> {
  const event = await requireEvent(database, eventId);
  return writeTemplate(await listSessions(database, eventId), event, user.language);
}
