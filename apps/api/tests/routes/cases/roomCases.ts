import { createBookingFixture, createEventFixture, requireData } from "../../support/harness.ts";
import { getSharedActors, ownerAndStaff, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetBooking, targetEvent, targetRecord } from "../support/requests.ts";
import { createRoomOption } from "./eventCases.ts";

/** Moves both bookings to a shared double. */
async function buildPairingBody({ staff, event, booking, otherBooking }) {
  const roomOption = await createRoomOption({ staff, event });
  for (const { id } of [booking, otherBooking]) {
    await requireData(staff.patch(`/bookings/${id}`, { roomOptionId: roomOption.id }));
  }
  return { roommateBookingId: otherBooking.id };
}

async function buildRoommateRequestBody(scenario) {
  await buildPairingBody(scenario);
  return { roommateName: "Bea Soler" };
}

const rangeCase = {
  allowed: staffOnly,
  buildRequest: targetEvent(({ booking }) => ({
    roomOptionId: booking.roomOptionId,
    firstNumber: 101,
    lastNumber: 110
  }))
};

async function createFullRoomOption({ assignedCollaborator }) {
  const eventFixture = await createEventFixture({ capacity: 1, collaborator: assignedCollaborator });
  return (await createBookingFixture({ eventFixture })).roomOption;
}

async function joinWaitlist(scenario) {
  const roomOption = await createFullRoomOption(scenario);
  return requireData(scenario.owner.post(`/room-options/${roomOption.id}/waitlist-entries`));
}

export const roomCases = {
  "GET /events/:id/room-guests": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/room-suggestions": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /bookings/:id/room-assignment": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "DELETE /bookings/:id/room-assignment": { allowed: staffOnly, buildRequest: targetBooking() },
  "PUT /bookings/:id/roommate": { allowed: staffOnly, buildRequest: targetBooking(buildPairingBody) },
  "PUT /bookings/:id/roommate-request": {
    allowed: ownerAndStaff,
    buildRequest: targetBooking(buildRoommateRequestBody)
  },
  "POST /events/:id/room-suggestions/confirmation": {
    allowed: staffOnly,
    buildRequest: targetEvent(({ booking, otherBooking }) => ({ groups: [[booking.id, otherBooking.id]] }))
  },
  "POST /events/:id/room-numbers": rangeCase,
  "POST /events/:id/room-numbers/removal": rangeCase,
  "PUT /bookings/:id/room-number": {
    allowed: staffOnly,
    buildRequest: targetBooking(() => ({ roomNumber: "214" }))
  },

  "GET /me/waitlist-entries": { allowed: signedInUsers },
  "GET /events/:id/waitlist-entries": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /room-options/:id/waitlist-entries": {
    allowed: signedInUsers,
    createScenario: getSharedActors,
    buildRequest: targetRecord(createFullRoomOption)
  },
  "DELETE /waitlist-entries/:id": {
    allowed: ownerAndStaff,
    createScenario: getSharedActors,
    buildRequest: targetRecord(joinWaitlist)
  }
};
