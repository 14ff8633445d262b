import assert from "node:assert/strict";
import { test } from "node:test";

import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";

import {
  recordBankPayment,
  recordRefund,
  retainAmount,
  saveSettings,
  voidPayment
} from "../payments/paymentFixtures.ts";
import { cancelBooking, createBookingFixture, fakes, requireData, staff } from "../support/harness.ts";

// The export spans all events, so each test records its money on dates of its own.

function fetchAccounting(format, startDate, endDate) {
  return staff.fetchResponse(
    "GET",
    `/exports/accounting.${format}?startDate=${startDate}&endDate=${endDate}`
  );
}

async function readEntries(startDate, endDate = startDate) {
  return Papa.parse(await (await fetchAccounting("csv", startDate, endDate)).text(), { header: true }).data;
}

async function setTime(instant) {
  fakes.clock.setTime(instant);
  await staff.refreshTokens();
}

test("lists the payments of every event", async () => {
  await setTime("2027-02-01T11:00Z");
  const fixtures = [
    await createBookingFixture({ paidCents: 100 }),
    await createBookingFixture({ paidCents: 100 })
  ];

  const entries = await readEntries("2027-02-01");

  assert.deepEqual(
    entries.map((entry) => entry.reference),
    fixtures.map(({ booking }) => booking.reference)
  );
});

test("dates a card payment in its event's time zone", async () => {
  await setTime("2027-02-03T23:30Z");
  await createBookingFixture({ paidCents: 100 });

  const entryCounts = [(await readEntries("2027-02-03")).length, (await readEntries("2027-02-04")).length];

  assert.deepEqual(entryCounts, [0, 1]);
});

test("dates a transfer by the day on which it arrived", async () => {
  await requireData(recordBankPayment(await createBookingFixture(), { receivedDate: "2026-12-31" }));

  const entries = await readEntries("2026-10-01", "2026-12-31");

  assert.partialDeepStrictEqual(entries, [
    { valueDate: "2026-12-31", method: "bank_transfer", amount: "100" }
  ]);
});

test("states the VAT of each receipt", async (testContext) => {
  await setTime("2027-02-06T11:00Z");
  await saveSettings({ vatPercent: 10 });
  testContext.after(() => saveSettings({ vatPercent: null }));
  await createBookingFixture({ paidCents: 11_000 });

  assert.partialDeepStrictEqual(await readEntries("2027-02-06"), [{ vatPercent: "10", vat: "10" }]);
});

test("sums the payments, refunds and retained amounts by method on a second sheet, without voids", async () => {
  const date = "2027-02-08";
  await setTime(`${date}T11:00Z`);
  const fixture = await createBookingFixture({ paidCents: 5_000 });
  const recordBizum = (amountCents) =>
    requireData(recordBankPayment(fixture, { amountCents, method: "bizum", receivedDate: date }));
  await recordBizum(1_000);
  await recordBizum(2_050);
  await voidPayment(await recordBizum(9_900));
  await cancelBooking(fixture);
  await recordRefund(fixture, { amountCents: 3_000, method: "card" });
  await recordRefund(fixture, { amountCents: 1_000 });
  await retainAmount(fixture, { amountCents: 1_500 });

  const workbook = Buffer.from(await (await fetchAccounting("xlsx", date, date)).arrayBuffer());

  assert.deepEqual(await readSheet(workbook, "Totals by method"), [
    ["Type", "Payment method", "Quantity", "Amount", "Collected"],
    ["Payment", "Bizum", 2, 30.5, 30.5],
    ["Payment", "Card", 1, 50, 50],
    ["Refund", "Card", 1, 30, -30],
    ["Refund", null, 1, 10, -10],
    ["Retained", "Card", 1, 15, 0]
  ]);
});

test("rejects a period that ends before it starts", async () => {
  const response = await staff.get("/exports/accounting.csv?startDate=2027-02-01&endDate=2027-01-31");

  assert.equal(response.error.code, "VALIDATION_FAILED");
});
