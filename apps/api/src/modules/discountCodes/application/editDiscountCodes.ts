import { randomUUID } from "node:crypto";

import type {
  CreateDiscountCodeRequest,
  DiscountCode,
  UpdateDiscountCodeRequest
} from "@rueda/shared/schemas/discountCodes";
import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import { difference } from "es-toolkit";

import { AppError, createNotFoundError, createValidationError } from "../../../appError.ts";
import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { findCollaborator, listRoomOptions, requireEvent, throwDeletionError } from "../../events/index.ts";
import {
  deleteDiscountCodeRow,
  findDiscountCode,
  insertDiscountCode,
  lockDiscountCode,
  saveDiscountCode
} from "../infrastructure/discountCodeRepository.ts";

type DiscountCodeFields = Omit<DiscountCode, "usedCount" | "version">;

const defaultFields: Omit<DiscountCodeFields, "id" | "eventId" | "code"> = {
  percent: null,
  amountCents: null,
  roomOptionIds: [],
  expiryDate: null,
  maxUses: null,
  collaboratorId: null,
  commissionPercent: null,
  isEnabled: true
};

function createCodeTakenError({ eventId, code }: DiscountCodeFields): AppError {
  return new AppError("DISCOUNT_CODE_TAKEN", `event ${eventId} already has code ${code}`);
}

/** `storedRoomOptionIds` remain valid after their options are deleted. */
async function requireValidFields(
  executor: Executor,
  { eventId, percent, amountCents, roomOptionIds, collaboratorId }: DiscountCodeFields,
  storedRoomOptionIds: string[] = []
): Promise<void> {
  if (percent !== null && amountCents !== null) {
    throw createValidationError([{ field: "amountCents", message: "must be null when percent is set" }]);
  }

  const eventOptionIds = (await listRoomOptions(executor, [eventId])).map((option) => option.id);
  const [unknownOptionId] = difference(roomOptionIds, [...eventOptionIds, ...storedRoomOptionIds]);
  if (unknownOptionId) throw createNotFoundError("room option", unknownOptionId);

  if (collaboratorId && !(await findCollaborator(executor, eventId, collaboratorId))) {
    throw new AppError(
      "USER_NOT_COLLABORATOR",
      `user ${collaboratorId} is not a collaborator of event ${eventId}`
    );
  }
}

export function createDiscountCode(
  { database }: Dependencies,
  { id = randomUUID(), ...request }: CreateDiscountCodeRequest & { eventId: string }
): Promise<DiscountCode> {
  const fields = { ...defaultFields, ...request, id };
  return runTransaction(database, async (transaction) => {
    await requireEvent(transaction, fields.eventId);
    await requireValidFields(transaction, fields);
    await insertDiscountCode(transaction, fields);

    const discountCode = await findDiscountCode(transaction, id);
    if (!discountCode) throw createCodeTakenError(fields);
    requireSameRequest(discountCode, fields);
    return discountCode;
  });
}

export function updateDiscountCode(
  { database }: Dependencies,
  { codeId, expectedVersion, ...changes }: UpdateDiscountCodeRequest & { codeId: string }
): Promise<DiscountCode> {
  return runTransaction(database, async (transaction) => {
    const storedCode = await lockDiscountCode(transaction, codeId);
    const discountCode = applyVersionedEdit(storedCode, changes, expectedVersion);
    await requireValidFields(transaction, discountCode, storedCode.roomOptionIds);
    const { maxUses, usedCount } = discountCode;
    if (maxUses !== null && maxUses < usedCount) {
      throw new AppError("MAX_USES_BELOW_USED", `maxUses ${maxUses} is below usedCount ${usedCount}`, {
        usedCount
      });
    }

    await saveDiscountCode(transaction, discountCode).catch((error: unknown) => {
      throw isUniqueViolation(error) ? createCodeTakenError(discountCode) : error;
    });
    return discountCode;
  });
}

export function deleteDiscountCode(
  { database }: Dependencies,
  { codeId, expectedVersion }: ExpectedVersionQuery & { codeId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const code = await deleteDiscountCodeRow(transaction, codeId).catch((error) =>
      throwDeletionError(error, codeId)
    );
    if (code) requireExpectedVersion(code.version, expectedVersion);
  });
}
