import { buildEventLinkPath } from "@rueda/shared/rules/eventLink";
import { localesByLanguage } from "@rueda/shared/rules/locales";
import type { Language } from "@rueda/shared/schemas/fields";
import { compact } from "es-toolkit";

import { formatEventDays } from "../../notifications/index.ts";
import { findSalesNotice } from "./describeEvent.ts";
import type { PublicEvent } from "./publicEvent.ts";

/** WhatsApp can omit a larger image from its preview. */
const MAX_PREVIEW_IMAGE_BYTES = 300_000;

interface OpenGraphOptions {
  publicUrl: string;
  organiserName: string;
  language: Language;
  code: string | undefined;
}

/** Has no price, because a posted preview is never updated. */
export function buildOpenGraph(
  { event, poster }: PublicEvent,
  { publicUrl, organiserName, language, code }: OpenGraphOptions
): Record<string, string> {
  const properties = {
    type: "website",
    site_name: organiserName,
    locale: localesByLanguage[language].replace("-", "_"),
    url: publicUrl + buildEventLinkPath(event.id, code),
    title: event.name,
    description: compact([
      formatEventDays(event, language),
      event.city,
      findSalesNotice(event, language)
    ]).join(" · ")
  };
  if (!poster) return properties;

  const size = poster.byteCounts.full > MAX_PREVIEW_IMAGE_BYTES ? "thumbnail" : "full";
  return { ...properties, image: `${publicUrl}${event.coverPhotoUrl}?size=${size}` };
}
