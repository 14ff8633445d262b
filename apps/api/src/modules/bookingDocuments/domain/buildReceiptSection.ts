import { localesByLanguage } from "@rueda/shared/rules/locales";
import { calculateIncludedVat } from "@rueda/shared/rules/payments";
import type { Language } from "@rueda/shared/schemas/fields";
import type { Receipt } from "@rueda/shared/schemas/payments";

import { formatDayAndMonth, formatEuros } from "../../notifications/index.ts";
import type { DocumentRow, DocumentSection } from "./documentSection.ts";
import { formatDateTime } from "./formatDateTime.ts";
import { paymentTexts } from "./paymentTexts.ts";
import { receiptTexts } from "./receiptTexts.ts";

function buildOptionalRows(label: string, value: string | null): DocumentRow[] {
  return value ? [{ label, value }] : [];
}

function formatVat({ amountCents, vatPercent }: Receipt, language: Language): string | null {
  if (vatPercent === null) return null;
  const amount = formatEuros(calculateIncludedVat(amountCents, vatPercent), language);
  return `${amount} (${vatPercent.toLocaleString(localesByLanguage[language])} %)`;
}

export function buildReceiptSection(receipt: Receipt, language: Language): DocumentSection {
  const { receiptNo, receivedDate } = receipt;
  const texts = receiptTexts[language];

  const paymentRows = [
    { label: texts.amount, value: formatEuros(receipt.amountCents, language), isStrong: true },
    ...buildOptionalRows(texts.vat, formatVat(receipt, language)),
    { label: texts.date, value: formatDateTime(receipt.issuedAt, receipt.timeZone, language) },
    { label: texts.method, value: paymentTexts[language].methods[receipt.method] },
    ...buildOptionalRows(texts.receivedDate, receivedDate && formatDayAndMonth(receivedDate, language)),
    { label: texts.payer, value: receipt.payerName },
    ...buildOptionalRows(texts.beneficiary, receipt.beneficiaryName),
    ...buildOptionalRows(texts.collector, receipt.collectorName),
    { label: texts.booking, value: receipt.bookingReference }
  ];
  const organiserRows = [
    { label: texts.organiser, value: receipt.organiserName },
    ...buildOptionalRows(texts.taxId, receipt.organiserTaxId),
    ...buildOptionalRows(texts.address, receipt.organiserAddress)
  ];
  return {
    title: receipt.voidedAt ? texts.voidedTitle(receiptNo) : texts.title(receiptNo),
    blocks: [{ rows: paymentRows }, { rows: organiserRows }]
  };
}
