import { formatIban } from "@rueda/shared/rules/bankDetails";
import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import { findNextDueAmount, getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { Booking, PaymentMethod } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";
import type { OrganiserSettings } from "@rueda/shared/schemas/organiser";
import { compact, uniq } from "es-toolkit";

import { formatDayAndMonth, formatEuros } from "../../notifications/index.ts";
import type { DocumentBlock, DocumentSection } from "./documentSection.ts";
import { formatDateTime } from "./formatDateTime.ts";
import { paymentTexts } from "./paymentTexts.ts";

const methodOrder: PaymentMethod[] = ["bank_transfer", "bizum", "cash", "card"];

interface PaymentOptions extends Pick<OrganiserSettings, "accountHolder" | "iban" | "bizumPhone"> {
  acceptsCards: boolean;
  /** True when the reader of the document has the booking in My bookings. */
  isInReadersApp: boolean;
}

function formatNextPayment(booking: Booking, dueDate: string, language: Language): string {
  const texts = paymentTexts[language];
  const amount = formatEuros(getNextPaymentCents(booking), language);
  if (booking.expiresAt) {
    return texts.firstPayment(amount, formatDateTime(booking.expiresAt, booking.event.timeZone, language));
  }
  if (booking.overdueCents > 0) return texts.overduePayment(amount);
  return texts.nextPayment(amount, formatDayAndMonth(dueDate, language));
}

/** Returns null for a method that the booking cannot use. */
function buildMethodBlock(
  method: PaymentMethod,
  { paymentReference, collaboratorContact }: Booking,
  { accountHolder, iban, bizumPhone, acceptsCards, isInReadersApp }: PaymentOptions,
  language: Language
): DocumentBlock | null {
  const texts = paymentTexts[language];
  const referenceRow = { label: texts.reference, value: paymentReference, isStrong: true };
  const buildPhoneRow = (phone: string) => ({ label: texts.phone, value: formatPhoneNumber(phone) });

  switch (method) {
    case "bank_transfer":
      if (!iban || !accountHolder) return null;
      return {
        text: texts.referenceHint,
        rows: [
          { label: texts.accountHolder, value: accountHolder },
          { label: "IBAN", value: formatIban(iban) },
          referenceRow
        ]
      };
    case "bizum":
      return bizumPhone ? { rows: [buildPhoneRow(bizumPhone), referenceRow] } : null;
    case "cash":
      if (!collaboratorContact) return null;
      return {
        rows: [
          { label: texts.collector, value: collaboratorContact.name },
          buildPhoneRow(collaboratorContact.phone)
        ]
      };
    case "card":
      return acceptsCards ? { text: isInReadersApp ? texts.card : texts.cardAfterClaim } : null;
  }
}

function buildInstalmentsBlock({ instalments }: Booking, language: Language): DocumentBlock | null {
  const rows = instalments
    .filter((instalment) => getUnpaidCents(instalment) > 0)
    .map((instalment) => ({
      label: formatDayAndMonth(instalment.dueDate, language),
      value: formatEuros(getUnpaidCents(instalment), language)
    }));
  return rows.length > 1 ? { heading: paymentTexts[language].instalments, rows } : null;
}

/** The next amount and every available method, the booking's own first. Null when nothing is outstanding. */
export function buildHowToPaySection(
  booking: Booking,
  options: PaymentOptions,
  language: Language
): DocumentSection | null {
  const nextDueAmount = findNextDueAmount(booking);
  if (booking.outstandingCents === 0 || !nextDueAmount) return null;

  const texts = paymentTexts[language];
  const methodBlocks = uniq([booking.method, ...methodOrder]).flatMap((method) => {
    const block = buildMethodBlock(method, booking, options, language);
    return block ? [{ heading: texts.methods[method], ...block }] : [];
  });
  return {
    title: texts.title,
    blocks: compact([
      { text: formatNextPayment(booking, nextDueAmount.dueDate, language) },
      ...methodBlocks,
      methodBlocks.length === 0 && { text: texts.noMethod(formatPhoneNumber(booking.event.whatsappNumber)) },
      buildInstalmentsBlock(booking, language)
    ])
  };
}
