import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getBookingOwnerId } from "@rueda/shared/rules/bookingOwnership";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";

import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { renderTemplate } from "../../../pages/renderTemplate.ts";
import type { Email } from "../../../ports/mailer.ts";
import type { Contact } from "../../accounts/index.ts";
import { loadBookingView } from "../../bookings/index.ts";
import { formatEuros, type EmailRequest } from "../../notifications/index.ts";
import { listReceipts } from "../../payments/index.ts";
import { buildOrganiserContact } from "../domain/buildOrganiserContact.ts";
import { buildReceiptSection } from "../domain/buildReceiptSection.ts";
import type { DocumentSection } from "../domain/documentSection.ts";
import { formatEmailText, type EmailContent } from "../domain/emailContent.ts";
import { emailTexts } from "../domain/emailTexts.ts";
import { loadBookingSections } from "./loadBookingSections.ts";

type EmailMessage = Pick<EmailContent, "title" | "body" | "sections">;

function buildConfirmation(booking: Booking, sections: DocumentSection[], language: Language): EmailMessage {
  const { attendeeName, event, acceptedConditions } = booking;
  const texts = emailTexts[language];
  const state = booking.status === "pending" ? "pending" : "confirmed";
  const conditionsSection = acceptedConditions && {
    title: texts.conditions,
    blocks: [{ text: acceptedConditions }]
  };
  return {
    title: texts[`${state}Title`],
    body: texts[`${state}Body`](attendeeName, event.name),
    sections: compact([...sections, conditionsSection])
  };
}

function buildReceiptMessage(
  receipt: Receipt,
  sections: DocumentSection[],
  language: Language
): EmailMessage {
  const texts = emailTexts[language];
  return {
    title: texts.receiptTitle,
    body: texts.receiptBody(formatEuros(receipt.amountCents, language), receipt.eventName),
    sections: [buildReceiptSection(receipt, language), ...sections]
  };
}

/** Returns null for a confirmation that is no longer true. */
async function loadBookingMessage(
  dependencies: Dependencies,
  recipient: Contact,
  request: EmailRequest,
  booking: Booking
): Promise<EmailMessage | null> {
  // A claim or a transfer can end the recipient's access while the e-mail is queued.
  const canReadBooking = [booking.userId, getBookingOwnerId(booking)].includes(recipient.id);
  const sections = canReadBooking ? await loadBookingSections(dependencies, booking, recipient) : [];

  switch (request.kind) {
    case "confirmation":
      if (!canReadBooking || !isBookingActive(booking)) return null;
      return buildConfirmation(booking, sections, recipient.language);
    case "receipt": {
      const receipts = await listReceipts(dependencies.database, { paymentId: request.paymentId });
      return buildReceiptMessage(getSingleRow(receipts), sections, recipient.language);
    }
    default:
      return { title: request.title, body: request.body, sections };
  }
}

function renderEmail(subject: string, content: EmailContent): Omit<Email, "to"> {
  return { subject, text: formatEmailText(content), html: renderTemplate("email", content) };
}

/** Returns null when there is nothing to send. An e-mail never contains a QR token or an access link. */
export async function composeEmail(
  dependencies: Dependencies,
  recipient: Contact,
  request: EmailRequest
): Promise<Omit<Email, "to"> | null> {
  const { database, clock, settings } = dependencies;
  const { language } = recipient;
  const layout = { language, organiserName: settings.organiserName };
  if (request.bookingId === undefined)
    return renderEmail(request.title, { ...layout, ...request, sections: [] });

  const booking = await loadBookingView(database, request.bookingId, clock.now());
  const message = await loadBookingMessage(dependencies, recipient, request, booking);
  if (!message) return null;

  const { event, attendeeName } = booking;
  const subject = compact([message.title, booking.userId !== recipient.id && attendeeName, event.name]).join(
    " · "
  );
  const qrCodeHint = emailTexts[language][recipient.isRegistered ? "qrCodeInApp" : "qrCodeInLink"];
  return renderEmail(subject, {
    ...layout,
    ...message,
    eventName: event.name,
    note: isBookingActive(booking) ? qrCodeHint : undefined,
    contact: buildOrganiserContact(event, language)
  });
}
