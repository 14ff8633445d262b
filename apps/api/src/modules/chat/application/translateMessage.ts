import type { Language } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";

import { createNotFoundError, createValidationError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { deleteTranslations, type TranslationCache } from "../../translations/index.ts";
import { isMessageDeleted } from "../infrastructure/messageRepository.ts";
import { requireVisibleMessage, type MessageInput } from "./channelAccess.ts";

export async function translateMessage(
  { database }: Dependencies,
  translationCache: TranslationCache,
  { user, messageId, target }: MessageInput & { target: Language }
): Promise<Translation> {
  const { text, senderId, deletedAt } = await requireVisibleMessage(database, { user, messageId });
  const sender = await findUser(database, senderId);
  if (deletedAt || !sender) throw createNotFoundError("message", messageId);
  if (!text)
    throw createValidationError([{ field: "messageId", message: "must identify a message with text" }]);

  const translation = await translationCache.getTranslation({
    recordId: messageId,
    field: "text",
    target,
    text,
    fallbackSource: sender.language
  });

  // A deletion during the call to the translator could not remove the row that was stored after it.
  if (await isMessageDeleted(database, messageId)) {
    await deleteTranslations(database, [messageId]);
    throw createNotFoundError("message", messageId);
  }
  return translation;
}
