import assert from "node:assert/strict";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import QRCode from "qrcode";

import { createLogger } from "../../src/logger.ts";
import { listTablesContaining } from "../accounts/accountFixtures.ts";
import { scanBooking } from "../checkIn/doorFixtures.ts";
import {
  advanceClock,
  cancelBooking,
  createUser,
  requireData,
  runConcurrently,
  staff,
  startSecondApi
} from "../support/harness.ts";
import {
  assertContains,
  claimBooking,
  configureBankAccount,
  createAddress,
  createCompanionFixture,
  createLink,
  FORMATTED_IBAN,
  openPage
} from "./linkFixtures.ts";

test("shows the name, the balance, how to pay, the receipt and the programme", async () => {
  const { link, event, booking, booker } = await createCompanionFixture();
  await configureBankAccount();
  const session = {
    title: "Rueda de casino",
    room: "Sala A",
    start: `${event.startDate}T16:00:00Z`,
    end: `${event.startDate}T17:00:00Z`
  };
  await requireData(staff.post(`/events/${event.id}/programme`, session));
  const [{ receiptNo }] = await requireData(booker.get(`/bookings/${booking.id}/receipts`));

  const { body } = await openPage(link);

  assertContains(body, [
    "Bea Soler",
    "€200.00",
    FORMATTED_IBAN,
    booking.paymentReference,
    receiptNo,
    session.title,
    "18:00–19:00"
  ]);
});

test("shows the QR code of the booking", async () => {
  const { link, booking } = await createCompanionFixture();

  const { body } = await openPage(link);

  assertContains(body, [await QRCode.toString(booking.qrToken, { type: "svg" })]);
});

test("shows no QR code for a cancelled booking", async () => {
  const { link, booking, booker } = await createCompanionFixture();
  await cancelBooking({ attendee: booker, booking });

  const { body } = await openPage(link);

  assert.match(body, /no longer active/);
  assert.doesNotMatch(body, /<figure/);
});

test("uses the attendee's language unless the reader chooses another", async () => {
  const { link } = await createCompanionFixture({ details: { language: "it" } });
  const headers = { "accept-language": "de" };

  const pages = [await openPage(link, { headers }), await openPage(link, { headers, query: "?lang=fr" })];

  assert.deepEqual(
    pages.map((page) => page.headers["content-language"]),
    ["it", "fr"]
  );
});

test("escapes the attendee's name", async () => {
  const { link } = await createCompanionFixture({ details: { name: "<b>Bea</b>" } });

  assert.doesNotMatch((await openPage(link)).body, /<b>/);
});

test("forbids indexing, caching and the Referer header", async () => {
  const { headers } = await openPage((await createCompanionFixture()).link);

  assert.partialDeepStrictEqual(
    { ...headers },
    { "x-robots-tag": "noindex, nofollow", "cache-control": "no-store", "referrer-policy": "no-referrer" }
  );
});

test("issues a code of 80 bits and stores it in no table", async () => {
  const { code, url } = (await createCompanionFixture()).link;

  assert.match(code, /^([0-9A-HJKMNP-TV-Z]{4}-?){4}$/);
  assert.ok(url.endsWith(`/b/${code}`));
  for (const text of [code, code.replaceAll("-", "")]) assert.deepEqual(await listTablesContaining(text), []);
});

test("logs no code", async (context) => {
  const { link } = await createCompanionFixture();
  const lines = [];
  const { url } = await startSecondApi(context, {
    logger: createLogger("trace", { write: (line) => lines.push(line) })
  });
  const claimant = await UserClient.signIn(url, (await createUser()).user.email);

  await claimant.fetchResponse("GET", `/b/${link.code}`);
  await requireData(claimBooking(claimant, link));
  await claimant.fetchResponse("GET", `/b/${link.code}`);

  assert.match(lines.join(""), /\/b\/:code/);
  assert.doesNotMatch(lines.join(""), new RegExp(link.code));
});

test("a new link revokes the previous one", async () => {
  const { link, booker, booking } = await createCompanionFixture();

  const newLink = await createLink(booker, booking);

  assert.deepEqual([(await openPage(link)).statusCode, (await openPage(newLink)).statusCode], [404, 200]);
});

test("revoking invalidates the link and the QR code that it showed", async () => {
  const { link, booker, booking } = await createCompanionFixture();

  await requireData(booker.delete(`/bookings/${booking.id}/access-links`));

  const page = await openPage(link);
  assert.equal(page.statusCode, 404);
  assert.match(page.body, /ask whoever booked for you/);
  assert.equal((await scanBooking(booking)).data.result, "invalid");
});

test("refuses a link for an attendee who has an account", async () => {
  const { bookerBooking } = await createCompanionFixture();

  const { error } = await staff.post(`/bookings/${bookerBooking.id}/access-links`);

  assert.equal(error.code, "ATTENDEE_REGISTERED");
});

test("opens a valid link from an address whose wrong codes are throttled", async () => {
  const { link } = await createCompanionFixture();
  const remoteAddress = createAddress();
  await runConcurrently(31, (index) => openPage({ code: `WRONG${index}` }, { remoteAddress }));

  assert.equal((await openPage(link, { remoteAddress })).statusCode, 200);
});

test("throttles the wrong codes of an address for five minutes after the 30th", async () => {
  const link = { code: "WRONG" };
  const remoteAddress = createAddress();
  await runConcurrently(30, (index) => openPage({ code: `WRONG${index}` }, { remoteAddress }));

  const throttledPage = await openPage(link, { remoteAddress });
  const otherAddressPage = await openPage(link);
  advanceClock({ minutes: 5 });
  const laterPage = await openPage(link, { remoteAddress });

  assert.deepEqual(
    [throttledPage, otherAddressPage, laterPage].map((page) => page.statusCode),
    [429, 404, 404]
  );
});
