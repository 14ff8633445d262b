import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";

import {
  createAssistedBooking,
  createCompanionFixture,
  createEmailAddress,
  listEmails,
  listNotifications
} from "../bookingLinks/linkFixtures.ts";
import { addExtras, addSeat, cancelAsStaff, createSeatRoute } from "../bookings/salesFixtures.ts";
import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff,
  startEvent,
  startSecondApi
} from "../support/harness.ts";

function sendAnnouncement(event, fields = {}) {
  return staff.post(`/events/${event.id}/announcements`, {
    title: "Reminder",
    body: "See you soon.",
    ...fields
  });
}

function getCounts(event, query = {}) {
  return requireData(
    staff.get(`/events/${event.id}/announcements/recipient-count?${new URLSearchParams(query)}`)
  );
}

async function countAnnouncements(user) {
  return (await listNotifications(user, "announcement")).length;
}

/** Ana García has paid €100 of €300 to the collaborator. Jonas Weber has paid in full by card. */
async function createAudienceFixture() {
  const eventFixture = await createEventFixture({
    roomOptions: ["single", "pass"].map((type) => ({ type, priceCents: 30_000, capacity: 9 }))
  });
  const ana = await createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });
  await requireData(eventFixture.collaborator.createCashPayment(ana.booking.id, { amountCents: 10_000 }));
  const jonas = await createBookingFixture({
    eventFixture,
    attendee: await createUser({ name: "Jonas Weber" }),
    roomOptionId: eventFixture.event.roomOptions[1].id,
    paidCents: 30_000
  });
  return { ...eventFixture, eventFixture, ana, jonas };
}

/** Each function returns an audience that matches Ana but not Jonas. */
const audienceBuilders = {
  overdue: () => {
    advanceClock({ days: 20 });
    return { filter: "overdue" };
  },
  query: () => ({ query: "garcia" }),
  status: () => ({ status: "confirmed" }),
  roomOptionId: ({ roomOption }) => ({ roomOptionId: roomOption.id }),
  collaboratorId: ({ collaborator }) => ({ collaboratorId: collaborator.id }),
  extraId: async ({ ana, extra }) => {
    const extras = ["S", "M"].map((size) => ({ extraId: extra.id, size, qty: 1 }));
    await requireData(addExtras(ana.attendee, ana.booking, extras));
    return { extraId: extra.id };
  },
  busRouteId: async ({ event, ana, jonas }) => {
    const route = await createSeatRoute(event);
    const otherRoute = await createSeatRoute(event, { name: "From Sevilla" });
    await requireData(addSeat(ana.attendee, ana.booking, route.stops[0]));
    await requireData(addSeat(jonas.attendee, jonas.booking, otherRoute.stops[0]));
    return { busRouteId: route.id };
  },
  missing_answers: async ({ event, roomOption }) => {
    const question = { preset: "id_number", isRequired: true, roomOptionIds: [roomOption.id] };
    await requireData(staff.post(`/events/${event.id}/questions`, question));
    return { filter: "missing_answers" };
  },
  not_checked_in: async ({ event, jonas }) => {
    await startEvent(event);
    await requireData(
      staff.post(`/events/${event.id}/scans`, { id: randomUUID(), qrToken: jonas.booking.qrToken })
    );
    return { filter: "not_checked_in" };
  },
  refund_due: async ({ ana }) => {
    await cancelAsStaff(ana.booking);
    return { filter: "refund_due" };
  }
};

for (const [name, buildAudience] of Object.entries(audienceBuilders)) {
  test(`the audience ${name} is the booking list with that filter`, async () => {
    const fixture = await createAudienceFixture();
    const { event, ana, jonas } = fixture;
    const audience = await buildAudience(fixture);
    const list = await requireData(
      staff.get(`/events/${event.id}/bookings?${new URLSearchParams(audience)}`)
    );

    await requireData(sendAnnouncement(event, { audience }));

    assert.deepEqual(
      list.map((booking) => booking.id),
      [ana.booking.id]
    );
    assert.deepEqual(
      [await countAnnouncements(ana.attendee), await countAnnouncements(jonas.attendee)],
      [1, 0]
    );
  });
}

test("omits a cancelled booking from the audience of its option", async () => {
  const { event, roomOption, booking } = await createBookingFixture();
  await cancelAsStaff(booking);

  const counts = await getCounts(event, { roomOptionId: roomOption.id });

  assert.partialDeepStrictEqual(counts, { bookingCount: 0, omittedBookingCount: 1, recipientCount: 0 });
});

test("rejects an unknown criterion", async () => {
  const { event } = await createEventFixture();

  const response = await sendAnnouncement(event, { audience: { overdue: true } });

  assert.equal(response.error.code, "VALIDATION_FAILED");
});

describe("expectedRecipientCount", () => {
  test("sends nothing when the count has changed", async () => {
    const { event, ana } = await createAudienceFixture();

    const { error } = await sendAnnouncement(event, { expectedRecipientCount: 1 });

    assert.partialDeepStrictEqual(error, { code: "RECIPIENT_COUNT_CHANGED", details: { recipientCount: 2 } });
    assert.equal(await countAnnouncements(ana.attendee), 0);
    assert.deepEqual(await requireData(staff.get(`/events/${event.id}/announcements`)), []);
  });

  test("does not apply to a repeated id", async () => {
    const { event, ana } = await createAudienceFixture();
    const request = { id: randomUUID(), audience: { filter: "outstanding" }, expectedRecipientCount: 1 };
    const expected = await requireData(sendAnnouncement(event, request));
    await ana.attendee.payByCard(ana.booking.id, 20_000);

    assert.deepEqual(await requireData(sendAnnouncement(event, request)), expected);
  });
});

test("rejects a reused id with another audience", async () => {
  const { event } = await createEventFixture();
  const { id } = await requireData(sendAnnouncement(event, { audience: { filter: "overdue" } }));

  assert.equal((await sendAnnouncement(event, { id })).error.code, "IDEMPOTENCY_CONFLICT");
});

describe("translation", () => {
  const audience = { filter: "outstanding" };
  const translateAnnouncement = (user, { id }) =>
    user.post(`/announcements/${id}/translation`, { target: "fr" });

  test("remains available to a recipient who no longer matches", async () => {
    const { event, ana } = await createAudienceFixture();
    const announcement = await requireData(sendAnnouncement(event, { audience }));
    await ana.attendee.payByCard(ana.booking.id, 20_000);

    assert.equal((await translateAnnouncement(ana.attendee, announcement)).status, 200);
  });

  test("is refused to an attendee who matches only after the sending", async () => {
    const { event, eventFixture } = await createAudienceFixture();
    const announcement = await requireData(sendAnnouncement(event, { audience }));
    const { attendee } = await createBookingFixture({ eventFixture, paidCents: 100 });

    assert.equal((await translateAnnouncement(attendee, announcement)).error.code, "NOT_FOUND");
  });
});

describe("attendees without the app", () => {
  /** One account, one unregistered attendee with the address `email`, and one without an address. */
  async function createMixedFixture() {
    const fixture = await createBookingFixture();
    const email = createEmailAddress();
    await createAssistedBooking(staff, fixture, { name: "Bea Soler", email });
    await createAssistedBooking(staff, fixture, { name: "Luis Pérez" });
    return { ...fixture, addresses: [fixture.attendee.user.email, email] };
  }

  for (const [isEmailed, expectedCounts] of [
    [false, { bookingCount: 3, recipientCount: 1, inboxCount: 1, emailCount: 0, unreachableCount: 2 }],
    [true, { bookingCount: 3, recipientCount: 2, inboxCount: 1, emailCount: 2, unreachableCount: 1 }]
  ]) {
    test(`counts each channel with isEmailed ${isEmailed}`, async () => {
      const { event } = await createMixedFixture();

      assert.partialDeepStrictEqual(await getCounts(event, { isEmailed }), expectedCounts);
    });

    test(`sends ${expectedCounts.emailCount} e-mails with isEmailed ${isEmailed}`, async () => {
      const { event, addresses } = await createMixedFixture();

      await requireData(
        sendAnnouncement(event, { isEmailed, expectedRecipientCount: expectedCounts.recipientCount })
      );

      for (const address of addresses) {
        assert.equal((await listEmails(address, /^Reminder/)).length, isEmailed ? 1 : 0);
      }
    });
  }

  test("reaches a companion through their booker", async () => {
    const { event } = await createCompanionFixture();

    const counts = await getCounts(event, { query: "Bea" });

    assert.partialDeepStrictEqual(counts, { inboxCount: 1, bookerOnlyCount: 1, unreachableCount: 0 });
  });

  test("notifies a booker once for their own booking and a companion's", async () => {
    const { event, booker } = await createCompanionFixture();

    await requireData(sendAnnouncement(event, { expectedRecipientCount: 1 }));

    assert.equal(await countAnnouncements(booker), 1);
  });

  test("rejects isEmailed without a mailer", async (testContext) => {
    const { event } = await createEventFixture();
    const { url } = await startSecondApi(testContext, { mailer: undefined });
    const request = { title: "Reminder", body: "See you soon.", isEmailed: true };

    const response = await new ApiClient(url, staff.accessToken).post(
      `/events/${event.id}/announcements`,
      request
    );

    assert.equal(response.error.code, "FEATURE_UNAVAILABLE");
  });
});
