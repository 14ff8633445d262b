import type { User } from "@rueda/shared/schemas/accounts";
import type { TranslateRequest, Translation } from "@rueda/shared/schemas/translations";

import { createNotFoundError, createValidationError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { deleteTranslations, type TranslationCache } from "../../translations/index.ts";
import { isMessageDeleted } from "../infrastructure/messageRepository.ts";
import { findReportCopy } from "../infrastructure/reportCopyRepository.ts";
import { requireVisibleMessage } from "./channelAccess.ts";

export async function translateMessage(
  { database }: Dependencies,
  translationCache: TranslationCache,
  { user, messageId, target, source, isAutomatic }: TranslateRequest & { user: User }
): Promise<Translation> {
  const findStaffCopy = () => (user.role === "staff" ? findReportCopy(database, messageId) : undefined);
  const message = await requireVisibleMessage(database, { user, messageId });
  const content = message.deletedAt ? await findStaffCopy() : message;
  if (!content) throw createNotFoundError("message", messageId);
  if (!content.text)
    throw createValidationError([{ field: "messageId", message: "must identify a message with text" }]);

  const translation = await translationCache.getTranslation({
    recordId: messageId,
    field: "text",
    text: content.text,
    source,
    target,
    fallbackSource: isAutomatic ? undefined : (await findUser(database, message.senderId))?.language
  });

  // A deletion during the call to the translator could not remove the row that was stored after it.
  if ((await isMessageDeleted(database, messageId)) && !(await findStaffCopy())) {
    await deleteTranslations(database, [messageId]);
    throw createNotFoundError("message", messageId);
  }
  return translation;
}
