import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";

/** A collaborator who has collected €250 and €50. */
async function createLedgerFixture() {
  const fixture = await createBookingFixture({ totalCents: 50_000 });
  const { event, booking, collaborator } = fixture;
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 25_000 }));
  const lastPayment = await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));
  const accountPath = `/events/${event.id}/cash-accounts/${collaborator.id}`;

  return {
    ...fixture,
    accountPath,
    getHeldCents: async () => (await requireData(staff.get(accountPath))).heldCents,
    voidLastPayment: () => requireData(staff.post(`/payments/${lastPayment.id}/void`, { note: "Typo" })),
    recordHandover: (request, client = staff) =>
      client.post(`${accountPath}/handovers`, { id: randomUUID(), ...request })
  };
}

test("reports €50 held to both sides after €300 collected, €50 voided and €200 handed over", async () => {
  const { event, collaborator, accountPath, voidLastPayment, recordHandover } = await createLedgerFixture();
  await voidLastPayment();
  await recordHandover({ amountCents: 20_000 });

  const ownAccount = await requireData(collaborator.get(accountPath));
  const ledger = await requireData(staff.get(`/events/${event.id}/cash-accounts`));

  assert.partialDeepStrictEqual(ownAccount, {
    collectedCents: 30_000,
    voidedCents: 5_000,
    handedOverCents: 20_000,
    heldCents: 5_000
  });
  assert.deepEqual(ledger, [ownAccount]);
});

test("ignores card payments", async () => {
  const { attendee, booking, getHeldCents } = await createLedgerFixture();

  await attendee.payByCard(booking.id, 10_000);

  assert.equal(await getHeldCents(), 30_000);
});

test("keeps a separate account for each event", async () => {
  const { collaborator, recordHandover } = await createLedgerFixture();
  await recordHandover({ amountCents: 10_000 });
  const { event: otherEvent } = await createEventFixture({ collaborator });

  const ledger = await requireData(staff.get(`/events/${otherEvent.id}/cash-accounts`));

  assert.partialDeepStrictEqual(ledger, [
    { collaborator: { id: collaborator.id }, collectedCents: 0, handedOverCents: 0 }
  ]);
});

test("keeps a removed collaborator in the ledger", async () => {
  const { event, collaborator } = await createLedgerFixture();
  await requireData(staff.delete(`/events/${event.id}/collaborators/${collaborator.id}`));

  const ledger = await requireData(staff.get(`/events/${event.id}/cash-accounts`));

  assert.partialDeepStrictEqual(ledger, [{ collaborator: { id: collaborator.id }, heldCents: 30_000 }]);
});

test("reports negative heldCents when a payment is voided after its handover", async () => {
  const { recordHandover, voidLastPayment, getHeldCents } = await createLedgerFixture();
  await recordHandover({ amountCents: 30_000 });

  await voidLastPayment();

  assert.equal(await getHeldCents(), -5_000);
});

test("rejects amountCents above heldCents", async () => {
  const { recordHandover } = await createLedgerFixture();

  const response = await recordHandover({ amountCents: 30_001 });

  assert.partialDeepStrictEqual(response.error, {
    code: "AMOUNT_ABOVE_CASH_HELD",
    details: { heldCents: 30_000 }
  });
});

test("records concurrent requests with one id once", async () => {
  const { recordHandover, getHeldCents } = await createLedgerFixture();
  const request = { id: randomUUID(), amountCents: 20_000 };

  await runConcurrently(4, () => requireData(recordHandover(request)));

  assert.equal(await getHeldCents(), 10_000);
});

test("accepts one of several concurrent handovers of the same cash", async () => {
  const { recordHandover, getHeldCents } = await createLedgerFixture();

  await runConcurrently(4, () => recordHandover({ amountCents: 30_000 }));

  assert.equal(await getHeldCents(), 0);
});

test("rejects a reused id with another amountCents", async () => {
  const { recordHandover } = await createLedgerFixture();
  const { id } = await requireData(recordHandover({ amountCents: 10_000 }));

  const response = await recordHandover({ id, amountCents: 5_000 });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("counts a voided handover as held again", async () => {
  const { recordHandover, getHeldCents } = await createLedgerFixture();
  const { id } = await requireData(recordHandover({ amountCents: 10_000 }));

  await staff.post(`/cash-handovers/${id}/void`);

  assert.equal(await getHeldCents(), 30_000);
});

test("lists handovers to their collaborator, newest first", async () => {
  const { collaborator, accountPath, recordHandover } = await createLedgerFixture();
  const first = await requireData(recordHandover({ amountCents: 10_000, note: "After class" }));
  const second = await requireData(recordHandover({ amountCents: 5_000 }));

  const response = await collaborator.get(`${accountPath}/handovers`);

  assert.deepEqual(response.data, [second, first]);
});

test("refuses a handover recorded by the collaborator", async () => {
  const { collaborator, recordHandover } = await createLedgerFixture();

  const response = await recordHandover({ amountCents: 10_000 }, collaborator);

  assert.equal(response.error.code, "FORBIDDEN");
});

for (const [resource, pathSuffix] of Object.entries({ account: "", handovers: "/handovers" })) {
  test(`refuses the ${resource} to another collaborator of the event`, async () => {
    const { event, accountPath } = await createLedgerFixture();
    const otherCollaborator = await createUser({ role: "collaborator" });
    await requireData(staff.put(`/events/${event.id}/collaborators/${otherCollaborator.id}`));

    const response = await otherCollaborator.get(accountPath + pathSuffix);

    assert.equal(response.error.code, "FORBIDDEN");
  });
}

test("lists the account's payments newest first, voided ones included", async () => {
  const { collaborator, accountPath, voidLastPayment } = await createLedgerFixture();
  await voidLastPayment();

  const payments = await requireData(collaborator.get(`${accountPath}/payments`));

  assert.deepEqual(
    payments.map(({ payerName, amountCents, voidNote }) => [payerName, amountCents, voidNote]),
    [
      ["Ana García", 5_000, "Typo"],
      ["Ana García", 25_000, null]
    ]
  );
});

test("pages the account's payments", async () => {
  const { accountPath } = await createLedgerFixture();
  const { nextCursor } = await staff.get(`${accountPath}/payments?limit=1`);

  const lastPage = await staff.get(`${accountPath}/payments?limit=1&cursor=${nextCursor}`);

  assert.partialDeepStrictEqual(lastPage, { data: [{ amountCents: 25_000 }], nextCursor: null });
});
