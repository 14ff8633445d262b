import type { User } from "@rueda/shared/schemas/accounts";
import type { AnnouncementTranslation, TranslationLanguages } from "@rueda/shared/schemas/translations";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { hasReceivedAnnouncement } from "../../notifications/index.ts";
import type { TranslationCache } from "../../translations/index.ts";
import { requireAnnouncement } from "../infrastructure/announcementRepository.ts";

export async function translateAnnouncement(
  { database }: Dependencies,
  translationCache: TranslationCache,
  { user, announcementId, target, source }: TranslationLanguages & { user: User; announcementId: string }
): Promise<AnnouncementTranslation> {
  const announcement = await requireAnnouncement(database, announcementId);
  if (user.role !== "staff" && !(await hasReceivedAnnouncement(database, user.id, announcementId))) {
    throw createNotFoundError("announcement", announcementId);
  }

  const sender = await findUser(database, announcement.senderId);
  const translateField = (field: "title" | "body", fieldSource: string | undefined) =>
    translationCache.getTranslation({
      recordId: announcementId,
      field,
      text: announcement[field],
      source: fieldSource,
      target,
      fallbackSource: sender?.language
    });

  const body = await translateField("body", source);
  // A title is often too short for detection, so it takes the language of a body that needed translation.
  const title = await translateField("title", body.source === target ? source : body.source);
  return { title: title.text, body: body.text };
}
