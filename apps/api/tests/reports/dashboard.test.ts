import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  advanceClock,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData,
  staff
} from "../support/harness.ts";

function getDashboard(event) {
  return requireData(staff.get(`/events/${event.id}/dashboard`));
}

test("reports zeros for an event without bookings", async () => {
  await createBookingFixture({ paidCents: 10_000 });
  const { event } = await createEventFixture();

  const dashboard = await getDashboard(event);

  assert.partialDeepStrictEqual(dashboard, {
    collectedCents: 0,
    outstandingCents: 0,
    overdueCents: 0,
    activeCount: 0
  });
});

test("sums collectedCents and outstandingCents across bookings", async () => {
  const eventFixture = await createEventFixture({ priceCents: 30_000 });
  await createBookingFixture({ eventFixture, paidCents: 10_000 });
  await createBookingFixture({ eventFixture, paidCents: 30_000 });

  const dashboard = await getDashboard(eventFixture.event);

  assert.partialDeepStrictEqual(dashboard, { collectedCents: 40_000, outstandingCents: 20_000 });
});

test("counts only the unpaid part of past instalments as overdueCents", async () => {
  const { event } = await createBookingFixture({ totalCents: 30_000, instalmentCount: 3, paidCents: 13_000 });

  advanceClock({ months: 1, days: 1 });

  assert.equal((await getDashboard(event)).overdueCents, 7_000);
});

test("does not count an instalment as overdue on its due date", async () => {
  const { event } = await createBookingFixture({ totalCents: 30_000, instalmentCount: 3, paidCents: 10_000 });

  advanceClock({ months: 1 });

  assert.equal((await getDashboard(event)).overdueCents, 0);
});

test("counts active bookings per room option", async () => {
  const eventFixture = await createEventFixture({
    roomOptions: [
      { type: "single", priceCents: 30_000, capacity: 5 },
      { type: "pass", priceCents: 9_000, capacity: 50 }
    ]
  });
  await createBookingFixture({ eventFixture });
  await cancelBooking(await createBookingFixture({ eventFixture }));

  const { roomSales } = await getDashboard(eventFixture.event);

  assert.partialDeepStrictEqual(roomSales, [
    { type: "single", soldCount: 1 },
    { type: "pass", soldCount: 0 }
  ]);
});

test("counts open cancellation requests", async () => {
  const { event, attendee, booking } = await createBookingFixture();

  await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  assert.equal((await getDashboard(event)).cancellationRequestCount, 1);
});

test("counts check-ins", async () => {
  const { event, booking } = await createBookingFixture({ paidCents: 10_000 });

  await staff.post(`/events/${event.id}/scans`, { id: randomUUID(), qrToken: booking.qrToken });

  assert.equal((await getDashboard(event)).checkedInCount, 1);
});

test("reports a cancelled booking's payments as refundDueCents", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });

  await cancelBooking(fixture);

  assert.partialDeepStrictEqual(await getDashboard(fixture.event), {
    outstandingCents: 0,
    refundDueCents: 10_000,
    refundDueCount: 1
  });
});

test("deducts a recorded refund from collectedCents", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  await cancelBooking(fixture);

  await staff.post(`/bookings/${fixture.booking.id}/refunds`, { id: randomUUID(), amountCents: 4_000 });

  assert.equal((await getDashboard(fixture.event)).collectedCents, 6_000);
});

test("groups dailySales by the day in the event's time zone", async () => {
  const eventFixture = await createEventFixture({ priceCents: 30_000, timeZone: "America/Havana" });
  for (const instant of ["2027-01-15T18:00:00Z", "2027-01-16T04:50:00Z", "2027-01-16T05:10:00Z"]) {
    fakes.clock.setTime(instant);
    await createBookingFixture({ eventFixture });
  }

  const { dailySales } = await getDashboard(eventFixture.event);

  assert.deepEqual(dailySales, [
    { date: "2027-01-15", bookingCount: 2, totalCents: 60_000 },
    { date: "2027-01-16", bookingCount: 1, totalCents: 30_000 }
  ]);
});

test("accepts a time zone alias that PostgreSQL does not know", async () => {
  const eventFixture = await createEventFixture({ timeZone: "CTT" });
  await createBookingFixture({ eventFixture });

  const { dailySales } = await getDashboard(eventFixture.event);

  assert.equal(dailySales[0].date, "2027-01-15");
});

test("keeps every total after an account is deleted", async () => {
  const { event, attendee } = await createBookingFixture({ paidCents: 10_000 });
  // The deletion requests the cancellation of a booking that holds money.
  const expected = { ...(await getDashboard(event)), cancellationRequestCount: 1 };

  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  assert.deepEqual(await getDashboard(event), expected);
});
