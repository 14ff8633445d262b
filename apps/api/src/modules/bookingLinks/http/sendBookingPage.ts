import { errorStatuses } from "@rueda/shared/errors";
import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { FastifyReply } from "fastify";
import QRCode from "qrcode";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { getPageLanguage } from "../../../pages/getPageLanguage.ts";
import { listStoreLinks } from "../../../pages/listStoreLinks.ts";
import { sendPage } from "../../../pages/sendPage.ts";
import { findContact } from "../../accounts/index.ts";
import { buildOrganiserContact } from "../../bookingDocuments/index.ts";
import { formatEventDays } from "../../notifications/index.ts";
import { LINK_PATH_PREFIX } from "../domain/accessCode.ts";
import { pageTexts } from "../domain/pageTexts.ts";
import type { FormResult } from "./answerForm.ts";
import { pageSections } from "./pageSections.ts";

export async function sendBookingPage(
  reply: FastifyReply,
  dependencies: Dependencies,
  { booking, code, formResult }: { booking: Booking; code: string; formResult?: FormResult }
): Promise<FastifyReply> {
  const { event } = booking;
  const attendee = await findContact(dependencies.database, booking.userId);
  // The attendee's language replaces the browser's. The footer's language links still take precedence.
  const language = getPageLanguage({
    query: reply.request.query,
    headers: { "accept-language": attendee?.language }
  });

  const sections: string[] = [];
  for (const renderSection of pageSections)
    sections.push(await renderSection(dependencies, { booking, language, formResult }));

  return sendPage(reply, dependencies.settings, {
    templateName: "booking",
    language,
    title: booking.attendeeName,
    values: {
      texts: pageTexts[language],
      eventName: event.name,
      eventDetails: `${event.city} · ${formatEventDays(event, language)}`,
      qrCodeSvg: isBookingActive(booking) && (await QRCode.toString(booking.qrToken, { type: "svg" })),
      isPending: booking.status === "pending",
      sections,
      code,
      appUrl: `rueda:/${LINK_PATH_PREFIX}${encodeURIComponent(code)}`,
      stores: listStoreLinks(dependencies.settings),
      contact: buildOrganiserContact(event, language)
    }
  });
}

/** Sends the page for a wrong or throttled code, and rethrows any other error. */
export function sendLinkErrorPage(
  reply: FastifyReply,
  { settings }: Dependencies,
  error: unknown
): FastifyReply {
  if (!(error instanceof AppError) || !["ACCESS_CODE_INVALID", "RATE_LIMITED"].includes(error.code))
    throw error;
  const language = getPageLanguage(reply.request);
  const texts = pageTexts[language];
  const reason = error.code === "RATE_LIMITED" ? "throttled" : "invalid";
  return sendPage(reply.status(errorStatuses[error.code]), settings, {
    templateName: "bookingLinkError",
    language,
    title: texts[`${reason}Title`],
    values: { text: texts[`${reason}Text`] }
  });
}
