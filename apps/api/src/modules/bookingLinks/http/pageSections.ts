import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { renderTemplate } from "../../../pages/renderTemplate.ts";
import { buildReceiptSection, loadBookingSections } from "../../bookingDocuments/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import { listReceipts } from "../../payments/index.ts";
import { listSessions } from "../../programme/index.ts";
import { buildProgrammeDays } from "../domain/buildProgrammeDays.ts";
import { pageTexts } from "../domain/pageTexts.ts";
import { renderAnswerForm, type FormResult } from "./answerForm.ts";

interface PageContext {
  booking: Booking;
  language: Language;
  /** Set in the response to the answer form. */
  formResult?: FormResult;
}

/** Returns the HTML of one part of the booking page, or an empty string when it does not apply. */
type PageSection = (dependencies: Dependencies, context: PageContext) => Promise<string>;

async function renderBalance(dependencies: Dependencies, { booking, language }: PageContext) {
  const sections = await loadBookingSections(dependencies, booking, { language, isRegistered: false });
  return renderTemplate("documentCards", { sections });
}

async function renderReceipts({ database }: Dependencies, { booking, language }: PageContext) {
  const sections = (await listReceipts(database, { bookingId: booking.id })).map((receipt) => ({
    ...buildReceiptSection(receipt, language),
    value: formatEuros(receipt.amountCents, language)
  }));
  return renderTemplate("documentDisclosures", { title: pageTexts[language].receipts, sections });
}

async function renderProgramme({ database }: Dependencies, { booking, language }: PageContext) {
  if (!isBookingActive(booking)) return "";
  const sections = buildProgrammeDays(
    await listSessions(database, booking.eventId),
    booking.event.timeZone,
    language
  );
  return renderTemplate("documentDisclosures", { title: pageTexts[language].programme, sections });
}

/** Shown in this order, below the QR code. */
export const pageSections: PageSection[] = [renderBalance, renderAnswerForm, renderReceipts, renderProgramme];
