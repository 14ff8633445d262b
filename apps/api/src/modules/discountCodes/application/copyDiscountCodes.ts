import { randomUUID } from "node:crypto";

import type { Transaction } from "../../../database/connection.ts";
import { moveCopiedDate, type EventCopy } from "../../events/index.ts";
import { insertDiscountCode, listDiscountCodes } from "../infrastructure/discountCodeRepository.ts";

export async function copyDiscountCodes(transaction: Transaction, copy: EventCopy): Promise<void> {
  for (const { usedCount, version, ...fields } of await listDiscountCodes(transaction, copy.sourceEventId)) {
    await insertDiscountCode(transaction, {
      ...fields,
      id: randomUUID(),
      eventId: copy.eventId,
      roomOptionIds: fields.roomOptionIds.map((id) => copy.roomOptionIds.get(id) ?? id),
      expiryDate: fields.expiryDate && moveCopiedDate(fields.expiryDate, copy.dayCount)
    });
  }
}
