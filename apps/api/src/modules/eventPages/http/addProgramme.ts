import { renderPage, type Page } from "../../../pages/sendPage.ts";
import { buildProgrammeDays } from "../../bookingLinks/index.ts";
import type { PageContext } from "./buildPages.ts";

const MAX_PAGE_BYTES = 50_000;
const MAX_SESSION_COUNT = 200;

/** Adds the sessions from `sessionIndex` on that fit below `MAX_PAGE_BYTES`, and a link to the rest. */
export function addProgramme(
  page: Page,
  { event, sessions, sessionIndex = 0, settings, language }: PageContext
): Page {
  function addSessions(sessionCount: number): Page {
    const endIndex = sessionIndex + sessionCount;
    const nextQuery = new URLSearchParams({
      ...page.queryParameters,
      lang: language,
      sessionIndex: String(endIndex)
    });
    const programme = {
      days: buildProgrammeDays(sessions.slice(sessionIndex, endIndex), event.timeZone, language),
      nextUrl: endIndex < sessions.length ? `?${nextQuery}` : undefined
    };
    const fullPage = { ...page, values: { ...page.values, programme } };
    const isTooLarge =
      sessionCount > 1 && Buffer.byteLength(renderPage(settings, fullPage)) >= MAX_PAGE_BYTES;
    return isTooLarge ? addSessions(Math.floor(sessionCount / 2)) : fullPage;
  }

  return addSessions(Math.min(sessions.length, MAX_SESSION_COUNT));
}
