import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { addHours } from "date-fns/addHours";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import { addExtras, bookAttendee, createCompanionFixture } from "./salesFixtures.ts";

const CONDITIONS = "No refunds after 1 June.";
const paymentAccounts = {
  accountHolder: "Rueda Events SL",
  iban: "ES9121000418450200051332",
  bizumPhone: "+34600100200"
};

function updateOrganiser(settings) {
  return requireData(staff.patch("/organiser-settings", settings));
}

async function createMinimumFixture({ priceCents, ...request } = {}) {
  await updateOrganiser(paymentAccounts);
  const eventFixture = await createEventFixture({ minFirstPaymentCents: 10_000, priceCents });
  return createBookingFixture({ eventFixture, method: "bank_transfer", ...request });
}

function recordTransfer(booking, amountCents) {
  const payment = { id: randomUUID(), amountCents, method: "bank_transfer", receivedDate: "2027-01-15" };
  return requireData(staff.post(`/bookings/${booking.id}/bank-payments`, payment));
}

async function getStatus(booking) {
  return (await staff.getBooking(booking.id)).status;
}

for (const method of ["bank_transfer", "bizum"]) {
  test(`books by ${method} with the cash hold and no collaborator`, async () => {
    await updateOrganiser(paymentAccounts);

    const { booking } = await createBookingFixture({ method });

    const expiresAt = addHours(booking.createdAt, 7 * 24).toISOString();
    assert.partialDeepStrictEqual(booking, { method, collaboratorId: null, expiresAt });
  });

  test(`rejects ${method} until it is configured`, async () => {
    await updateOrganiser({ iban: null, bizumPhone: null });
    const { roomOption } = await createEventFixture();

    const { error } = await (await createUser()).createBooking({ roomOptionId: roomOption.id, method });

    assert.equal(error.code, "FEATURE_UNAVAILABLE");
  });
}

test("keeps a booking below the minimum pending, past its hold", async () => {
  const { booking } = await createMinimumFixture();
  await recordTransfer(booking, 9_999);

  advanceClock({ days: 30 });
  await runJob("expire-bookings");

  assert.equal(await getStatus(booking), "pending");
});

test("does not release a pending booking that holds money as unpaid", async () => {
  const { event, booking } = await createMinimumFixture();
  await recordTransfer(booking, 5_000);

  const result = await requireData(
    staff.post(`/events/${event.id}/bookings/release`, { bookingIds: [booking.id] })
  );

  assert.deepEqual(result, { releasedCount: 0, keptCount: 1 });
});

test("confirms a booking once its transfers add up to the minimum", async () => {
  const { booking } = await createMinimumFixture();

  for (const amountCents of [4_000, 6_000]) await recordTransfer(booking, amountCents);

  assert.equal(await getStatus(booking), "confirmed");
});

test("applies the minimum that the event had at booking", async () => {
  const { event, booking } = await createMinimumFixture();
  await requireData(staff.patch(`/events/${event.id}`, { minFirstPaymentCents: 20_000 }));

  await recordTransfer(booking, 10_000);

  assert.equal(await getStatus(booking), "confirmed");
});

test("keeps a booking confirmed that paid a total below the minimum and adds an extra", async () => {
  const { attendee, booking, extra } = await createMinimumFixture({ priceCents: 4_500, paidCents: 4_500 });

  await requireData(addExtras(attendee, booking, [{ extraId: extra.id, size: "M", qty: 1 }]));

  assert.equal(await getStatus(booking), "confirmed");
});

test("keeps the accepted conditions after the event's have changed", async () => {
  const eventFixture = await createEventFixture({ conditions: CONDITIONS });
  const { event, booking } = await createBookingFixture({ eventFixture, acceptedConditions: CONDITIONS });

  await requireData(staff.patch(`/events/${event.id}`, { conditions: "No refunds." }));

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    acceptedConditions: CONDITIONS,
    conditionsAcceptedAt: booking.createdAt
  });
});

test("stores the booker's acceptance for a companion", async () => {
  const eventFixture = await createEventFixture({ conditions: CONDITIONS });

  const { companionBooking } = await createCompanionFixture({ eventFixture, acceptedConditions: CONDITIONS });

  assert.equal(companionBooking.acceptedConditions, CONDITIONS);
});

const refusedAcceptances = { CONDITIONS_NOT_ACCEPTED: undefined, CONDITIONS_CHANGED: "Refunds at any time." };
for (const [expectedCode, acceptedConditions] of Object.entries(refusedAcceptances)) {
  test(`answers ${expectedCode} to acceptedConditions ${JSON.stringify(acceptedConditions)}`, async () => {
    const { roomOption } = await createEventFixture({ conditions: CONDITIONS });

    const { error } = await (
      await createUser()
    ).createBooking({ roomOptionId: roomOption.id, acceptedConditions });

    assert.equal(error.code, expectedCode);
  });
}

test("stores no acceptance for an attendee whom staff book", async () => {
  const { roomOption } = await createEventFixture({ conditions: CONDITIONS });

  assert.equal((await requireData(bookAttendee(staff, roomOption))).acceptedConditions, null);
});

test("stores blank conditions as none", async () => {
  const { event } = await createEventFixture({ conditions: " \n" });

  assert.equal(event.conditions, null);
});
