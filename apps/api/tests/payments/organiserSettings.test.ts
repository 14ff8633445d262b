import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import {
  anonymous,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";
import { getReceipts, paymentAccounts, saveSettings } from "./paymentFixtures.ts";

const { accountHolder, iban } = paymentAccounts;
const receiptSettings = { address: "Calle Ancha 4, 11001 Cádiz", vatPercent: 10 };

beforeEach(() =>
  requireData(
    saveSettings({ accountHolder: null, iban: null, bizumPhone: null, address: null, vatPercent: null })
  )
);

async function getFeatures() {
  return (await requireData(anonymous.get("/config"))).features;
}

for (const typedIban of [
  "es91 2100 0418 4502 0005 1332",
  "IBAN: ES91-2100-0418-45-0200051332",
  " ES91\u00A02100\u00A00418\u00A04502\u00A00005\u00A01332\n"
]) {
  test(`normalizes the IBAN ${JSON.stringify(typedIban)}`, async () => {
    const settings = await requireData(saveSettings({ accountHolder, iban: typedIban }));

    assert.equal(settings.iban, iban);
  });
}

for (const [fault, typedIban] of [
  ["a mistyped digit", "ES9121000418450200051333"],
  ["a missing digit", "ES912100041845020005133"],
  ["no country", "21000418450200051332"],
  ["only punctuation", "--"]
]) {
  test(`rejects an IBAN with ${fault}`, async () => {
    const response = await saveSettings({ accountHolder, iban: typedIban });

    assert.equal(response.error.code, "IBAN_INVALID");
  });
}

test("rejects clearing the holder of a stored IBAN", async () => {
  await saveSettings({ accountHolder, iban });

  const response = await saveSettings({ accountHolder: null });

  assert.equal(response.error.code, "ACCOUNT_HOLDER_REQUIRED");
});

test("rejects an edit with a stale expectedVersion", async () => {
  const { version } = await requireData(staff.get("/organiser-settings"));
  await saveSettings({ bizumPhone: "600 10 02 00" });

  const response = await saveSettings({ bizumPhone: "600 99 99 99", expectedVersion: version });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

test("reports only the configured method in /config", async () => {
  await saveSettings({ bizumPhone: "600 10 02 00" });

  assert.partialDeepStrictEqual(await getFeatures(), { bankTransfer: false, bizum: true });
});

test("rejects a booking by a method without an account", async () => {
  await saveSettings({ accountHolder, iban });
  const { roomOption } = await createEventFixture();

  const response = await (await createUser()).createBooking({ roomOptionId: roomOption.id, method: "bizum" });

  assert.equal(response.error.code, "FEATURE_UNAVAILABLE");
});

test("rejects a payment report while no account is configured", async () => {
  const { attendee, booking } = await createBookingFixture();

  const response = await attendee.post(`/bookings/${booking.id}/payment-report`);

  assert.equal(response.error.code, "FEATURE_UNAVAILABLE");
});

test("gives an attendee the accounts and no other setting", async () => {
  await saveSettings({ ...paymentAccounts, ...receiptSettings });

  const accounts = await requireData((await createUser()).get("/payment-accounts"));

  assert.deepEqual(accounts, paymentAccounts);
});

test("prints the address and the VAT rate on a new receipt", async () => {
  await saveSettings({ ...receiptSettings, vatPercent: 5.5 });

  const { attendee, booking } = await createBookingFixture({ paidCents: 10_000 });

  assert.partialDeepStrictEqual(await getReceipts(attendee, booking), [
    { organiserAddress: receiptSettings.address, vatPercent: 5.5 }
  ]);
});

test("leaves an issued receipt unchanged by later settings", async () => {
  await saveSettings(receiptSettings);
  const { attendee, booking } = await createBookingFixture({ paidCents: 10_000 });
  const expected = await getReceipts(attendee, booking);

  await saveSettings({ address: "Gran Vía 1, Madrid", vatPercent: 21 });

  assert.deepEqual(await getReceipts(attendee, booking), expected);
});
