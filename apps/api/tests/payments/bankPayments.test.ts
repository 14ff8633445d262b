import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { creditBankPayment } from "../../src/modules/payments/index.ts";
import {
  cancelBooking,
  createBookingFixture,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import {
  callInTransaction,
  createCardPaymentFixture,
  getCashAccount,
  getLatestHistoryEntry,
  getLatestNotification,
  getReceipts,
  recordBankPayment,
  recordOpeningBalance,
  voidPayment
} from "./paymentFixtures.ts";

function getBooking({ booking }) {
  return staff.getBooking(booking.id);
}

async function createTransferFixture(request) {
  const fixture = await createBookingFixture();
  return { ...fixture, payment: await requireData(recordBankPayment(fixture, request)) };
}

describe("a payment recorded by hand", () => {
  test("confirms the booking", async () => {
    const booking = await getBooking(await createTransferFixture());

    assert.partialDeepStrictEqual(booking, { status: "confirmed", paidCents: 10_000, expiresAt: null });
  });

  test("gets a receipt with its method and the date received", async () => {
    const { attendee, booking } = await createTransferFixture();

    assert.partialDeepStrictEqual(await getReceipts(attendee, booking), [
      { method: "bank_transfer", receivedDate: "2027-01-14", collectorName: null }
    ]);
  });

  test("notifies the attendee", async () => {
    const { attendee } = await createTransferFixture();

    assert.equal((await getLatestNotification(attendee)).kind, "bank_payment_received");
  });

  test("names its author and note in the history", async () => {
    const fixture = await createTransferFixture({ note: "From her mother" });

    assert.partialDeepStrictEqual(await getLatestHistoryEntry(fixture), {
      action: "bank_transfer_paid",
      actorName: staff.user.name,
      note: "From her mother"
    });
  });

  test("hides its note from the attendee", async () => {
    const { attendee, booking } = await createTransferFixture({ note: "From her mother" });

    const [payment] = await requireData(attendee.get(`/bookings/${booking.id}/payments`));

    assert.equal(payment.note, null);
  });

  test("can be voided", async () => {
    const fixture = await createTransferFixture();

    await requireData(voidPayment(fixture.payment));

    assert.partialDeepStrictEqual(await getBooking(fixture), { status: "pending", paidCents: 0 });
  });

  test("is credited once for concurrent requests with one id", async () => {
    const fixture = await createBookingFixture();
    const id = randomUUID();

    await runConcurrently(4, () => requireData(recordBankPayment(fixture, { id })));

    assert.equal((await getBooking(fixture)).paidCents, 10_000);
  });

  test("is credited once when two staff members saw the same balance", async () => {
    const fixture = await createBookingFixture();

    const responses = await runConcurrently(2, () =>
      recordBankPayment(fixture, { expectedOutstandingCents: 30_000 })
    );

    assert.deepEqual(
      responses.flatMap((response) => response.error?.code ?? []),
      ["BALANCE_CHANGED"]
    );
  });

  for (const [request, expectedCode] of [
    [{ amountCents: 30_001 }, "AMOUNT_ABOVE_BALANCE"],
    [{ receivedDate: "2027-01-16" }, "RECEIVED_DATE_IN_FUTURE"],
    [{ method: "bizum", collectedBy: staff.id }, "USER_NOT_COLLABORATOR"],
    [{ method: "bank_transfer", collectedBy: staff.id }, "VALIDATION_FAILED"]
  ]) {
    test(`is rejected with ${expectedCode} for an invalid ${Object.keys(request).at(-1)}`, async () => {
      const response = await recordBankPayment(await createBookingFixture(), request);

      assert.equal(response.error.code, expectedCode);
    });
  }
});

describe("the cash account of a Bizum", () => {
  test("is nobody's when it went to the organiser, even if an assigned staff member records it", async () => {
    const fixture = await createBookingFixture();
    await staff.put(`/events/${fixture.event.id}/collaborators/${staff.id}`);

    await requireData(recordBankPayment(fixture, { method: "bizum" }));

    assert.equal((await getCashAccount({ ...fixture, collaborator: staff })).heldCents, 0);
  });

  test("is that of the collaborator who records it", async () => {
    const fixture = await createBookingFixture();

    await recordBankPayment(fixture, { method: "bizum" }, fixture.collaborator);

    assert.equal((await getCashAccount(fixture)).heldCents, 10_000);
  });

  test("is that of the collaborator whom staff name", async () => {
    const fixture = await createBookingFixture();

    await recordBankPayment(fixture, { method: "bizum", collectedBy: fixture.collaborator.id });

    assert.equal((await getCashAccount(fixture)).heldCents, 10_000);
  });
});

describe("a credit from a statement", () => {
  function creditBooking({ booking }, amountCents, id = randomUUID()) {
    const credit = { id, amountCents, bookingId: booking.id, method: "bank_transfer" };
    return callInTransaction(creditBankPayment, {
      ...credit,
      receivedDate: "2027-01-14",
      recordedBy: staff.id
    });
  }

  test("makes its excess due for refund", async () => {
    const fixture = await createBookingFixture();

    await creditBooking(fixture, 35_000);

    assert.partialDeepStrictEqual(await getBooking(fixture), { status: "paid", refundDueCents: 5_000 });
  });

  test("is wholly due for refund when the booking is cancelled", async () => {
    const fixture = await createBookingFixture();
    await cancelBooking(fixture);

    await creditBooking(fixture, 10_000);

    assert.partialDeepStrictEqual(await getBooking(fixture), { status: "cancelled", refundDueCents: 10_000 });
  });

  test("is credited once for a repeated id", async () => {
    const fixture = await createBookingFixture();
    const { id } = await creditBooking(fixture, 10_000);

    await creditBooking(fixture, 10_000, id);

    assert.equal((await getBooking(fixture)).paidCents, 10_000);
  });

  test("is credited beside a pending card payment", async () => {
    const fixture = await createCardPaymentFixture("stay-processing");

    await creditBooking(fixture, 5_000);

    assert.partialDeepStrictEqual(await getBooking(fixture), {
      paidCents: 5_000,
      pendingPaymentId: fixture.payment.id
    });
  });

  test("makes reconciliation cancel an unused checkout that would now overpay", async () => {
    const fixture = await createBookingFixture();
    const payment = await requireData(
      fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 30_000 })
    );
    await creditBooking(fixture, 30_000);

    await runJob("reconcile-payments");

    assert.equal(await fakes.paymentGateway.getCheckoutStatus(payment.id), "failed");
  });
});

describe("an opening balance", () => {
  async function createOpeningBalanceFixture(amountCents = 15_000) {
    const fixture = await createBookingFixture({ instalmentCount: 3 });
    return { ...fixture, payment: await recordOpeningBalance(fixture, amountCents) };
  }

  test("pays the oldest instalments", async () => {
    const { instalments } = await getBooking(await createOpeningBalanceFixture());

    assert.deepEqual(
      instalments.map((instalment) => instalment.paidCents),
      [10_000, 5_000, 0]
    );
  });

  test("has no receipt and no collector", async () => {
    const { payment } = await createOpeningBalanceFixture();

    assert.partialDeepStrictEqual(payment, { state: "succeeded", receiptNo: null, collectedBy: null });
  });

  test("notifies nobody", async () => {
    const { attendee } = await createOpeningBalanceFixture();

    assert.equal(await getLatestNotification(attendee), undefined);
  });

  test("makes its excess due for refund", async () => {
    const booking = await getBooking(await createOpeningBalanceFixture(31_000));

    assert.partialDeepStrictEqual(booking, { status: "paid", refundDueCents: 1_000 });
  });

  test("is not stored for an amount of 0", async () => {
    assert.equal((await createOpeningBalanceFixture(0)).payment, undefined);
  });

  test("can be voided", async () => {
    const fixture = await createOpeningBalanceFixture();

    await requireData(voidPayment(fixture.payment));

    assert.equal((await getBooking(fixture)).outstandingCents, 30_000);
  });
});
