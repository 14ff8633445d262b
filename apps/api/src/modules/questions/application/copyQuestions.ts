import { randomUUID } from "node:crypto";

import type { Transaction } from "../../../database/connection.ts";
import { setEventHasQuestions, type EventCopy } from "../../events/index.ts";
import { insertQuestion, listQuestions } from "../infrastructure/questionRepository.ts";

export async function copyQuestions(transaction: Transaction, copy: EventCopy): Promise<void> {
  const sourceQuestions = await listQuestions(transaction, copy.sourceEventId);
  for (const { version, ...fields } of sourceQuestions) {
    const roomOptionIds = fields.roomOptionIds.map((id) => copy.roomOptionIds.get(id) ?? id);
    await insertQuestion(transaction, { ...fields, id: randomUUID(), eventId: copy.eventId, roomOptionIds });
  }
  await setEventHasQuestions(transaction, copy.eventId, sourceQuestions.length > 0);
}
