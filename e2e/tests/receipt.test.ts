import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createInstance } from "i18next";
import { extractText, getDocumentProxy } from "unpdf";

import { createFormatters } from "../../apps/mobile/src/i18n/createFormatters.ts";
import englishText from "../../apps/mobile/src/i18n/locales/en/payments.json" with { type: "json" };
import spanishText from "../../apps/mobile/src/i18n/locales/es/payments.json" with { type: "json" };
import { buildReceiptHtml } from "../../apps/mobile/src/documents/buildReceiptHtml.ts";
import { launchChromium } from "../support/launchChromium.ts";

const receipt = {
  receiptNo: "R-000042",
  bookingReference: "B7K2M9",
  organiserName: "Salsa Viajes S.L.",
  organiserTaxId: "B12345678",
  payerName: "Ana García",
  eventName: "Cádiz Salsa Weekend",
  timeZone: "Europe/Madrid",
  amountCents: 10_000,
  method: "cash",
  collectorName: "Yoel Marrero",
  remainingCents: 35_000,
  issuedAt: "2027-01-31T23:30:00Z",
  voidedAt: null,
  organiserAddress: null,
  vatPercent: null,
  beneficiaryName: null,
  optionName: null,
  discountCode: null,
  codeDiscountCents: 0,
  busRouteNames: [],
  receivedDate: null
};

const browser = await launchChromium();
after(() => browser.close());

async function printReceipt(overrides = {}, language = "en") {
  const t = await createInstance().init({
    lng: language,
    defaultNS: "payments",
    resources: { en: { payments: englishText }, es: { payments: spanishText } },
    interpolation: { escapeValue: false }
  });
  const page = await browser.newPage({ offline: true });
  await page.setContent(buildReceiptHtml({ ...receipt, ...overrides }, t, createFormatters(language, t)));
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const { text } = await extractText(pdf, { mergePages: true });
  return { pdf, text: text.replace(/\s+/g, " ") };
}

test("prints every field of a receipt, with the date in the event's time zone", async () => {
  const { text } = await printReceipt();

  const expectedLines = [
    "Receipt R-000042",
    "Salsa Viajes S.L. Tax ID B12345678",
    "Amount paid €100.00",
    "Paid by Ana García",
    "Event Cádiz Salsa Weekend",
    "Booking reference B7K2M9",
    "Date 1 Feb 2027, 00:30",
    "Payment method Cash",
    "Collected by Yoel Marrero",
    "Remaining balance €350.00"
  ];
  assert.equal(text, expectedLines.join(" "));
});

test("prints every optional field on one A4 page", async () => {
  const { pdf, text } = await printReceipt({
    organiserAddress: "Calle Mayor 1\n28013 Madrid",
    vatPercent: 10,
    beneficiaryName: "Bea Ruiz",
    optionName: "Sea view",
    discountCode: "YOEL10",
    codeDiscountCents: 3_000,
    busRouteNames: ["From Madrid"],
    receivedDate: "2027-01-30"
  });

  const expectedTexts = [
    "28013 Madrid",
    "€9.09",
    "Bea Ruiz",
    "Sea view",
    "YOEL10",
    "From Madrid",
    "30 Jan 2027"
  ];
  assert.deepEqual(
    expectedTexts.filter((expectedText) => !text.includes(expectedText)),
    []
  );
  assert.equal(pdf.numPages, 1);
});

test("fits names of the maximum length on one A4 page", async () => {
  const { pdf } = await printReceipt({ payerName: "W".repeat(100), eventName: "W".repeat(120) });

  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  assert.equal(pdf.numPages, 1);
  assert.deepEqual([width, height].map(Math.round), [595, 842]);
});

for (const payerName of ["Łukasz Żółć", "Ana <b> & Co"]) {
  test(`prints payerName ${payerName} literally`, async () => {
    const { text } = await printReceipt({ payerName });

    assert.ok(text.includes(`Paid by ${payerName} Event`), text);
  });
}

test("escapes markup in every other text field", async () => {
  const markup = "<i>&amp;</i>";

  const { text } = await printReceipt({
    organiserName: markup,
    organiserTaxId: markup,
    eventName: markup,
    collectorName: markup
  });

  assert.equal(text.split(markup).length - 1, 4);
});

test("omits the collector of a card payment", async () => {
  const { text } = await printReceipt({ method: "card", collectorName: null });

  assert.match(text, /Payment method Card Remaining balance/);
});

test("marks a voided receipt", async () => {
  const { text } = await printReceipt({ voidedAt: "2027-02-02T09:00:00Z" });

  assert.match(text, /VOID since 2 Feb 2027, 10:00/);
});

test("uses the words and money format of the app's language", async () => {
  const { text } = await printReceipt({}, "es");

  assert.match(text, /Importe pagado 100,00 €/);
});
