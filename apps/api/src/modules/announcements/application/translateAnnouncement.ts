import type { User } from "@rueda/shared/schemas/accounts";
import type { Language } from "@rueda/shared/schemas/fields";
import type { AnnouncementTranslation } from "@rueda/shared/schemas/translations";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { hasReceivedAnnouncement } from "../../notifications/index.ts";
import type { TranslationCache } from "../../translations/index.ts";
import { requireAnnouncement } from "../infrastructure/announcementRepository.ts";

/** Assumed for undetectable text whose sender's account is deleted. */
const DEFAULT_SOURCE = "es";

export async function translateAnnouncement(
  { database }: Dependencies,
  translationCache: TranslationCache,
  { user, announcementId, target }: { user: User; announcementId: string; target: Language }
): Promise<AnnouncementTranslation> {
  const announcement = await requireAnnouncement(database, announcementId);
  if (user.role !== "staff" && !(await hasReceivedAnnouncement(database, user.id, announcementId))) {
    throw createNotFoundError("announcement", announcementId);
  }

  const translateField = (field: "title" | "body", fallbackSource: Language) =>
    translationCache.getTranslation({
      recordId: announcementId,
      field,
      target,
      text: announcement[field],
      fallbackSource
    });

  const sender = await findUser(database, announcement.senderId);
  const body = await translateField("body", sender?.language ?? DEFAULT_SOURCE);
  // A title is often too short for detection, so it falls back to the language of the body.
  const title = await translateField("title", body.source);
  return { title: title.text, body: body.text };
}
