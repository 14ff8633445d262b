import { buildEventLinkPath } from "@rueda/shared/rules/eventLink";
import { splitTextLinks } from "@rueda/shared/rules/textLinks";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Settings } from "../../../config.ts";
import { readStylesheet, type Page } from "../../../pages/sendPage.ts";
import { buildOrganiserContact } from "../../bookingDocuments/index.ts";
import { formatEventDays } from "../../notifications/index.ts";
import { buildOpenGraph } from "../domain/buildOpenGraph.ts";
import { buildOptionGroups, findSalesNotice, listPaymentTerms } from "../domain/describeEvent.ts";
import { eventPageTexts } from "../domain/eventPageTexts.ts";
import type { PublicEvent } from "../domain/publicEvent.ts";

export interface PageContext extends PublicEvent {
  settings: Settings;
  language: Language;
  /** Never looked up here, where a guess would not be throttled. */
  code?: string;
  sessionIndex?: number;
}

const stylesheet = readStylesheet("event.css");

function buildAppLinks({ event, code, settings }: PageContext) {
  const stores = [
    { name: "App Store", url: settings.iosApp?.storeUrl },
    { name: "Google Play", url: settings.androidApp?.storeUrl }
  ];
  // A browser does not pass a link to its own host to the app, so this one uses the app's scheme.
  return { appUrl: `rueda:/${buildEventLinkPath(event.id, code)}`, stores: stores.filter(({ url }) => url) };
}

export function buildEventPage(context: PageContext, now: Date): Page {
  const { event, poster, settings, language, code } = context;
  const hasEnded = event.status === "cancelled" || event.status === "finished";

  return {
    templateName: "event",
    language,
    title: event.name,
    stylesheet,
    openGraph: buildOpenGraph(context, { ...settings, language, code }),
    queryParameters: code ? { code } : {},
    values: {
      texts: eventPageTexts[language],
      event,
      poster,
      code,
      organiserName: settings.organiserName,
      days: formatEventDays(event, language),
      salesNotice: findSalesNotice(event, language),
      appLinks: hasEnded ? undefined : buildAppLinks(context),
      descriptionParts: splitTextLinks(event.description),
      optionGroups: buildOptionGroups(event, now, language),
      paymentTerms: listPaymentTerms(event, now, language),
      conditionParts: splitTextLinks(event.conditions ?? ""),
      whatsappUrl: buildOrganiserContact(event, language).url
    }
  };
}

export function buildProgrammePage({ event, language, code, sessionIndex }: PageContext): Page {
  const codeParameter = code ? { code } : undefined;
  return {
    templateName: "eventProgramme",
    language,
    title: event.name,
    stylesheet,
    queryParameters: { ...codeParameter, sessionIndex: String(sessionIndex) },
    values: {
      texts: eventPageTexts[language],
      eventUrl: `?${new URLSearchParams({ ...codeParameter, lang: language })}`
    }
  };
}

export function buildNotFoundPage(language: Language): Page {
  const { notFoundTitle: title, notFoundText: text } = eventPageTexts[language];
  return { templateName: "eventNotFound", language, title, values: { text } };
}
