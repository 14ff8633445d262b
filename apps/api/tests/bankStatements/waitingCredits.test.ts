import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { createUser, requireData, runConcurrently, staff } from "../support/harness.ts";
import { buildNorma43 } from "./statementFiles.ts";
import {
  createPayer,
  eventFixture,
  getPaidCents,
  importLines,
  importWaitingCredit,
  listCredits,
  postToCredit,
  recordByHand,
  voidPayment
} from "./statementFixtures.ts";

/** A credit of €60 that names nobody, and a share that would assign all of it. */
async function createAnonymousCredit() {
  const { booking, line } = await createPayer();
  const credit = await importWaitingCredit({ ...line, description: "INGRESO" });
  return { booking, credit, share: { bookingId: booking.id, amountCents: 6_000 } };
}

function confirmAlreadyRecorded(credit) {
  const paymentIds = credit.suggestions[0].recordedPayments.map((payment) => payment.id);
  return postToCredit(credit, "recorded-payments", { paymentIds });
}

describe("assigning", () => {
  test("splits a credit among bookings", async () => {
    const { booking, credit, share } = await createAnonymousCredit();
    const partner = await createPayer();
    const shares = [
      { ...share, amountCents: 3_500 },
      { bookingId: partner.booking.id, amountCents: 2_500 }
    ];

    await requireData(postToCredit(credit, "payments", { shares }));

    assert.deepEqual([await getPaidCents(booking), await getPaidCents(partner.booking)], [3_500, 2_500]);
    assert.deepEqual(await listCredits(credit), []);
  });

  test("keeps the remainder waiting", async () => {
    const { credit, share } = await createAnonymousCredit();

    await requireData(postToCredit(credit, "payments", { shares: [{ ...share, amountCents: 3_500 }] }));

    assert.partialDeepStrictEqual(await listCredits(credit), [{ unassignedCents: 2_500 }]);
  });

  test("rejects shares above unassignedCents", async () => {
    const { credit, share } = await createAnonymousCredit();

    const { error } = await postToCredit(credit, "payments", { shares: [{ ...share, amountCents: 6_001 }] });

    assert.equal(error.code, "AMOUNT_ABOVE_CREDIT");
  });

  test("rejects a stale expectedOutstandingCents", async () => {
    const { booking, credit, share } = await createAnonymousCredit();
    await recordByHand(booking, credit);

    const { error } = await postToCredit(credit, "payments", {
      shares: [{ ...share, expectedOutstandingCents: 18_000 }]
    });

    assert.equal(error.code, "BALANCE_CHANGED");
  });

  test("pays once for a repeated id", async () => {
    const { booking, credit, share } = await createAnonymousCredit();
    const body = { id: randomUUID(), shares: [{ ...share, amountCents: 2_000 }] };

    await runConcurrently(3, () => requireData(postToCredit(credit, "payments", body)));

    assert.equal(await getPaidCents(booking), 2_000);
  });

  test("accepts one of two concurrent assignments", async () => {
    const { credit, share } = await createAnonymousCredit();

    const responses = await runConcurrently(2, () => postToCredit(credit, "payments", { shares: [share] }));

    assert.deepEqual(
      responses.flatMap(({ error }) => error?.code ?? []),
      ["CREDIT_ALREADY_RESOLVED"]
    );
  });

  test("finds a booking by its name, number or reference", async () => {
    const { booking } = await createPayer({ attendee: await createUser({ name: "Olga Ferrándiz" }) });

    for (const query of ["ferrandiz", booking.reference, booking.paymentReference]) {
      const results = await requireData(staff.get(`/bank-credits/bookings?query=${query}`));
      assert.deepEqual(
        results.map((result) => result.id),
        [booking.id]
      );
    }
  });
});

describe("dismissing", () => {
  test("keeps an ignored credit out of the list after another import", async () => {
    const { credit } = await createAnonymousCredit();
    await requireData(postToCredit(credit, "dismissal", { reason: "ignored" }));

    await importLines([credit]);

    assert.deepEqual(await listCredits(credit), []);
  });

  test("counts a reopened credit as waiting", async () => {
    const { credit } = await createAnonymousCredit();
    const ignoredCredit = await requireData(postToCredit(credit, "dismissal", { reason: "ignored" }));
    const { waitingCount } = await requireData(staff.get("/bank-credits/summary"));

    await requireData(postToCredit(ignoredCredit, "reopening"));

    assert.equal((await requireData(staff.get("/bank-credits/summary"))).waitingCount, waitingCount + 1);
  });

  test("asks once about a credit that may repeat another", async () => {
    const { booking, credit } = await createAnonymousCredit();
    const line = { ...credit, description: booking.paymentReference };
    await importLines([line], buildNorma43);
    const [question] = await listCredits(line);
    assert.equal(question.similarCredit.description, "INGRESO");

    await requireData(postToCredit(question, "dismissal", { reason: "duplicate" }));

    assert.deepEqual(await importLines([line], buildNorma43), ["duplicate"]);
    assert.equal(await getPaidCents(booking), 0);
  });
});

describe("already recorded", () => {
  async function createRecordedCredit() {
    const { booking, line } = await createPayer();
    const payment = await recordByHand(booking, line);
    return { booking, line, payment, credit: await importWaitingCredit(line) };
  }

  async function importPaidBooking(name) {
    const path = `/events/${eventFixture.event.id}/bookings/import`;
    const [row] = await requireData(staff.uploadFile(path, `Nombre;Pagado\n${name};100`, "reservas.csv"));
    return staff.getBooking(row.bookingId);
  }

  test("resolves the credit without a second payment", async () => {
    const { booking, credit } = await createRecordedCredit();

    await requireData(confirmAlreadyRecorded(credit));

    assert.equal(await getPaidCents(booking), 6_000);
    assert.deepEqual(await listCredits(credit), []);
  });

  test("lets one payment account for only one of two identical credits", async () => {
    const { line } = await createRecordedCredit();
    await importLines([line, line]);
    const [first, second] = await listCredits(line);
    await requireData(confirmAlreadyRecorded(first));

    assert.equal((await confirmAlreadyRecorded(second)).error.code, "PAYMENT_NOT_LINKABLE");
  });

  test("returns the credit to the list when that payment is voided", async () => {
    const { payment, credit } = await createRecordedCredit();
    await requireData(confirmAlreadyRecorded(credit));

    await voidPayment(payment);

    assert.equal((await listCredits(credit)).length, 1);
  });

  test("suggests an equal payment for a credit that names nobody", async () => {
    const { booking, credit } = await createAnonymousCredit();

    const payment = await recordByHand(booking, credit);

    const [{ suggestions }] = await listCredits(credit);
    assert.partialDeepStrictEqual(suggestions, [
      { reason: "amount", recordedPayments: [{ id: payment.id }] }
    ]);
  });

  test("lets an opening balance account for every credit that predates it", async () => {
    const booking = await importPaidBooking("Rosa Vidal");
    const line = { date: "2027-01-14", amountCents: 5_000, description: booking.paymentReference };
    assert.deepEqual(await importLines([line, line]), ["suggested", "suggested"]);

    for (const credit of await listCredits(line)) await requireData(confirmAlreadyRecorded(credit));

    assert.deepEqual(await listCredits(line), []);
    assert.equal(await getPaidCents(booking), 10_000);
  });

  test("matches a credit that follows the opening balance", async () => {
    const booking = await importPaidBooking("Pau Soler");
    const line = { date: "2027-01-16", amountCents: 8_000, description: booking.paymentReference };

    assert.deepEqual(await importLines([line]), ["matched"]);
  });
});
