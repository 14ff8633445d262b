import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

export function joinWaitlist(user, roomOption) {
  return user.post(`/room-options/${roomOption.id}/waitlist-entries`);
}

/** The event's only single room is booked; `first` and `second` wait for it. Passes are still on sale. */
export async function createWaitlistFixture() {
  const eventFixture = await createEventFixture({
    roomOptions: [
      { type: "single", priceCents: 30_000, capacity: 1 },
      { type: "pass", priceCents: 10_000, capacity: 9 }
    ]
  });
  const fixture = await createBookingFixture({ eventFixture });
  const [first, second] = [await createUser(), await createUser()];
  const firstEntry = await requireData(joinWaitlist(first, fixture.roomOption));
  await requireData(joinWaitlist(second, fixture.roomOption));
  return { ...fixture, first, second, firstEntry, pass: eventFixture.event.roomOptions[1] };
}

export async function listHolderIds({ event }) {
  const entries = await requireData(staff.get(`/events/${event.id}/waitlist-entries`));
  return entries.filter((entry) => entry.heldUntil).map((entry) => entry.userId);
}

export async function runJobAfter(name, duration) {
  advanceClock(duration);
  await runJob(name);
}
