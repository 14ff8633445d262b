import assert from "node:assert/strict";
import { test } from "node:test";

import { listNotifications } from "../bookingLinks/linkFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  runConcurrently,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";

const JOB_NAME = "announce-open-sales";

async function createSubscriber(profile = {}) {
  const user = await createUser(profile);
  await requireData(user.patch("/me", { isSubscribedToNewEvents: true }));
  return user;
}

function setStatus(event, status) {
  return requireData(staff.patch(`/events/${event.id}`, { status }));
}

/** Runs the job, and returns the bodies of the user's notices about `event`. */
async function listNotices(user, event) {
  await runJob(JOB_NAME);
  const notices = await listNotifications(user, "sales_opened");
  return notices.filter(({ eventId }) => eventId === event.id).map(({ body }) => body);
}

test("notifies a subscriber in their language", async () => {
  const subscriber = await createSubscriber({ language: "es" });
  const { event } = await createEventFixture({ startDate: "2027-04-02" });

  const [body] = await listNotices(subscriber, event);

  assert.match(body, /^Ya puedes reservar Cádiz Salsa Weekend: Cádiz, 2.4 de abril de 2027/);
});

test("a new account is not subscribed", async () => {
  const user = await createUser();
  const { event } = await createEventFixture();

  assert.deepEqual(await listNotices(user, event), []);
});

test("skips a user who has unsubscribed", async () => {
  const user = await createSubscriber();
  await requireData(user.patch("/me", { isSubscribedToNewEvents: false }));
  const { event } = await createEventFixture();

  assert.deepEqual(await listNotices(user, event), []);
});

test("skips a subscriber who has already booked", async () => {
  const { event, attendee } = await createBookingFixture({ attendee: await createSubscriber() });

  assert.deepEqual(await listNotices(attendee, event), []);
});

test("skips an event that has started", async () => {
  const subscriber = await createSubscriber();
  const { event } = await createEventFixture();
  await startEvent(event);

  assert.deepEqual(await listNotices(subscriber, event), []);
});

for (const status of ["draft", "closed"]) {
  test(`does not notify again when sales reopen from status ${status}`, async () => {
    const subscriber = await createSubscriber();
    const { event } = await createEventFixture();
    await runJob(JOB_NAME);

    await setStatus(event, status);
    await runJob(JOB_NAME);
    await setStatus(event, "open");

    assert.equal((await listNotices(subscriber, event)).length, 1);
  });
}

test("waits until an option is on sale", async () => {
  const subscriber = await createSubscriber();
  const { event, roomOption } = await createEventFixture({
    roomOptions: [{ type: "pass", priceCents: 9_000, capacity: 9, saleStatus: "staff_only" }]
  });
  const earlierNotices = await listNotices(subscriber, event);

  await requireData(staff.patch(`/room-options/${roomOption.id}`, { saleStatus: "on_sale" }));

  assert.deepEqual([earlierNotices.length, (await listNotices(subscriber, event)).length], [0, 1]);
});

test("announces the duplicate of an announced event", async () => {
  const subscriber = await createSubscriber();
  const { event } = await createEventFixture();
  await runJob(JOB_NAME);
  const copy = await requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Cádiz II", startDate: "2028-04-07" })
  );

  await setStatus(copy, "open");

  assert.equal((await listNotices(subscriber, copy)).length, 1);
});

test("concurrent runs notify each of 3,000 subscribers once", async () => {
  await database.execute(`
    insert into users (email, password_hash, name, search_vector, phone, is_subscribed_to_new_events)
    select index || '@subscribers.test', '', 'Subscriber', '', '', true from generate_series(1, 3000) index`);
  const { event } = await createEventFixture();

  await runConcurrently(3, () => runJob(JOB_NAME));

  const { rows } = await database.execute(`
    select count(*)::int as "itemCount", count(distinct user_id)::int as "userCount"
    from notifications join users on users.id = user_id
    where event_id = '${event.id}' and name = 'Subscriber'`);
  assert.deepEqual(rows, [{ itemCount: 3_000, userCount: 3_000 }]);
});
