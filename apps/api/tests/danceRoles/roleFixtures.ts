import { buildCompanion } from "../bookings/salesFixtures.ts";
import { createBookingFixture, createEventFixture, createUser, requireData } from "../support/harness.ts";

/** An event with free single rooms and a `pass`, where one role may outnumber the other by one. */
export async function createBalancedEvent(eventFields = {}) {
  const eventFixture = await createEventFixture({
    asksDanceRole: true,
    maxRoleImbalance: 1,
    roomOptions: [
      { type: "single", priceCents: 30_000, capacity: 50 },
      { type: "pass", priceCents: 10_000, capacity: 50 }
    ],
    ...eventFields
  });
  return { ...eventFixture, pass: eventFixture.event.roomOptions[1] };
}

/** A balanced event whose one booking, a leader's, leaves no allowance for another leader. */
export async function createLeaderSurplus(eventFields) {
  return createBookingFixture({
    eventFixture: await createBalancedEvent(eventFields),
    danceRole: "leader",
    paidCents: 100
  });
}

/** A new user books with the first role, and with one companion for each further role. */
export async function bookRoles(roomOption, danceRole, ...companionRoles) {
  const companions = companionRoles.map((role) => buildCompanion(roomOption, { danceRole: role }));
  return (await createUser()).createBooking({ roomOptionId: roomOption.id, danceRole, companions });
}

export function joinAsRole(user, roomOption, danceRole) {
  return user.post(`/room-options/${roomOption.id}/waitlist-entries`, { danceRole });
}

export async function createWaitingUser(roomOption, danceRole) {
  const user = await createUser();
  await requireData(joinAsRole(user, roomOption, danceRole));
  return user;
}
