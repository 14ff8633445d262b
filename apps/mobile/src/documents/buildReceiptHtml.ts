import { calculateIncludedVat } from "@rueda/shared/rules/payments";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { escape } from "es-toolkit";
import type { TFunction } from "i18next";

import type { Formatters } from "../i18n/createFormatters";

// iOS ignores @page margins, so the body's padding is the page margin.
const styleSheet = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 56pt; font: 11pt/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #21161F; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 18pt; border-bottom: 3pt solid #FFB43A; }
  h1, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.2; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  th, td { padding: 9pt 0; border-top: 0.75pt solid #E7DED5; vertical-align: top; }
  th { width: 40%; font-weight: normal; text-align: left; }
  th, .muted { color: #6A5C68; }
  td, .organiser { text-align: right; }
  .address { white-space: pre-line; }
  .summary { margin: 36pt 0 28pt; }
  .amount { font-size: 34pt; font-weight: bold; line-height: 1.2; }
  .void { margin-top: 24pt; padding: 10pt 14pt; border: 2pt solid #BE2331; color: #BE2331; font-weight: bold; }
`;

function buildRowHtml(label: string, value: string | null) {
  return value ? `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>` : "";
}

function buildParagraphHtml(className: string, text: string | null) {
  return text ? `<p class="${className}">${escape(text)}</p>` : "";
}

function formatVatLine(
  { amountCents, vatPercent }: Receipt,
  t: TFunction<"payments">,
  { formatMoney, formatNumber }: Formatters
) {
  if (vatPercent === null) return null;
  return t("receipt.vatIncluded", {
    percent: formatNumber(vatPercent),
    amount: formatMoney(calculateIncludedVat(amountCents, vatPercent))
  });
}

/** Builds a self-contained A4 document. It loads no resource, so it prints offline. */
export function buildReceiptHtml(receipt: Receipt, t: TFunction<"payments">, formatters: Formatters): string {
  const { formatDate, formatDateTime, formatMoney } = formatters;
  const { discountCode, codeDiscountCents } = receipt;
  const codeText =
    codeDiscountCents > 0 ? `${discountCode} (${formatMoney(-codeDiscountCents)})` : discountCode;
  const voidNotice =
    receipt.voidedAt && t("receipt.voidNotice", { date: formatDateTime(receipt.voidedAt, receipt.timeZone) });

  return `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escape(`${t("receipt.title")} ${receipt.receiptNo}`)}</title>
    <style>${styleSheet}</style>
  </head>
  <body>
    <header>
      <div>
        <h1>${escape(t("receipt.title"))}</h1>
        <p class="muted">${escape(receipt.receiptNo)}</p>
      </div>
      <div class="organiser">
        <p><strong>${escape(receipt.organiserName)}</strong></p>
        <p class="muted">${escape(t("receipt.taxId", { taxId: receipt.organiserTaxId }))}</p>
        ${buildParagraphHtml("muted address", receipt.organiserAddress)}
      </div>
    </header>
    ${buildParagraphHtml("void", voidNotice)}
    <div class="summary">
      <p class="muted">${escape(t("receipt.amount"))}</p>
      <p class="amount">${formatMoney(receipt.amountCents)}</p>
      ${buildParagraphHtml("muted", formatVatLine(receipt, t, formatters))}
    </div>
    <table>
      ${buildRowHtml(t("receipt.payer"), receipt.payerName)}
      ${buildRowHtml(t("receipt.beneficiary"), receipt.beneficiaryName)}
      ${buildRowHtml(t("receipt.event"), receipt.eventName)}
      ${buildRowHtml(t("receipt.option"), receipt.optionName)}
      ${buildRowHtml(t("receipt.busSeats"), receipt.busRouteNames.join(", "))}
      ${buildRowHtml(t("receipt.discountCode"), codeText)}
      ${buildRowHtml(t("receipt.reference"), receipt.bookingReference)}
      ${buildRowHtml(t("receipt.date"), formatDateTime(receipt.issuedAt, receipt.timeZone))}
      ${buildRowHtml(t("receipt.method"), t(`methods.${receipt.method}`))}
      ${buildRowHtml(t("receipt.receivedDate"), receipt.receivedDate && formatDate(receipt.receivedDate))}
      ${buildRowHtml(t("receipt.collector"), receipt.collectorName)}
      ${buildRowHtml(t("receipt.remaining"), formatMoney(receipt.remainingCents))}
    </table>
  </body>
</html>`;
}
