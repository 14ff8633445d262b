import { without } from "es-toolkit";

import {
  anonymous,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../../support/harness.ts";

export const everyone = [
  "anonymous",
  "owner",
  "otherAttendee",
  "unassignedCollaborator",
  "assignedCollaborator",
  "doorCrew",
  "busCrew",
  "staff"
];
export const signedInUsers = without(everyone, "anonymous");
export const attendees = ["owner", "otherAttendee"];
export const attendeesAndStaff = [...attendees, "staff"];
export const ownerOnly = ["owner"];
export const ownerAndStaff = ["owner", "staff"];
export const staffOnly = ["staff"];

/** Returns a client with a new account for each name in `everyone`. */
export async function createActors() {
  return {
    anonymous,
    owner: await createUser({ listed: true }),
    otherAttendee: await createUser({ listed: true }),
    unassignedCollaborator: await createUser({ role: "collaborator" }),
    assignedCollaborator: await createUser({ role: "collaborator" }),
    doorCrew: await createUser(),
    busCrew: await createUser(),
    staff: await createUser({ role: "staff" })
  };
}

const sharedActors = await createActors();

export function getSharedActors() {
  return sharedActors;
}

async function createStaffedEvent({ assignedCollaborator, doorCrew, busCrew }) {
  const eventFixture = await createEventFixture({ collaborator: assignedCollaborator });
  await requireData(staff.put(`/events/${eventFixture.event.id}/crew/door/${doorCrew.id}`));
  await requireData(staff.put(`/events/${eventFixture.event.id}/crew/bus/${busCrew.id}`));
  return eventFixture;
}

async function createConfirmedBooking(eventFixture, attendee) {
  return (await createBookingFixture({ eventFixture, attendee, paidCents: 5_000 })).booking;
}

// `unassignedCollaborator` has every duty and a booking at another event, which must grant nothing here.
const { unassignedCollaborator: outsider } = sharedActors;
await createConfirmedBooking(
  await createStaffedEvent({ assignedCollaborator: outsider, doorCrew: outsider, busCrew: outsider }),
  outsider
);

/** A new open event, at which `owner` has the confirmed `booking` and `otherAttendee` has `otherBooking`. */
export async function createEventScenario() {
  const eventFixture = await createStaffedEvent(sharedActors);
  const [booking, otherBooking] = await Promise.all(
    attendees.map((name) => createConfirmedBooking(eventFixture, sharedActors[name]))
  );
  return { ...sharedActors, ...eventFixture, booking, otherBooking };
}
