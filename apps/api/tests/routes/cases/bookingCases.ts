import { randomUUID } from "node:crypto";

import { buildCompanion, createCode, createSeatRoute } from "../../bookings/salesFixtures.ts";
import { createEventFixture, requireData } from "../../support/harness.ts";
import { getSharedActors, ownerAndStaff, ownerOnly, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetBooking, targetEvent, targetRecord } from "../support/requests.ts";

async function buildBookingRequest({ assignedCollaborator }) {
  const { roomOption, extra } = await createEventFixture({ collaborator: assignedCollaborator });
  return {
    body: {
      id: randomUUID(),
      roomOptionId: roomOption.id,
      extras: [{ extraId: extra.id, size: "M", qty: 1 }],
      instalmentCount: 2,
      method: "cash",
      collaboratorId: assignedCollaborator.id
    }
  };
}

/** Has every field that a collaborator may send. */
async function buildAttendeeRequest({ assignedCollaborator }) {
  const { event, roomOption } = await createEventFixture({ collaborator: assignedCollaborator });
  const { stops } = await createSeatRoute(event);
  return {
    body: {
      id: randomUUID(),
      roomOptionId: roomOption.id,
      extras: [],
      busStopIds: [stops[0].id],
      instalmentCount: 1,
      method: "cash",
      discountCode: (await createCode(event)).code,
      attendee: { name: "Marta Ruiz", phone: "+34600111333", email: "marta@rueda.test" },
      companions: [buildCompanion(roomOption)]
    }
  };
}

const targetCancellationRequest = targetRecord(({ owner, booking }) =>
  requireData(owner.post(`/bookings/${booking.id}/cancellation-request`))
);

export const bookingCases = {
  "POST /bookings": {
    allowed: signedInUsers,
    createScenario: getSharedActors,
    buildRequest: buildBookingRequest
  },
  "POST /bookings (attendee)": {
    allowed: ["assignedCollaborator", "staff"],
    createScenario: getSharedActors,
    buildRequest: buildAttendeeRequest
  },
  "GET /me/bookings": { allowed: signedInUsers },
  "GET /bookings/:id": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "GET /bookings/:id/history": { allowed: staffOnly, buildRequest: targetBooking() },
  "GET /bookings/:id/note": { allowed: staffOnly, buildRequest: targetBooking() },
  "PUT /bookings/:id/note": { allowed: staffOnly, buildRequest: targetBooking(() => ({ text: "Artist" })) },
  "GET /events/:id/bookings/duplicates": {
    allowed: ["assignedCollaborator", "staff"],
    buildRequest: ({ event }) => ({ params: { id: event.id }, querystring: { name: "Ana" } })
  },
  "GET /events/:id/bookings": { allowed: ["assignedCollaborator", "staff"], buildRequest: targetEvent() },

  "POST /bookings/:id/cancellation-request": { allowed: ownerOnly, buildRequest: targetBooking() },
  "DELETE /bookings/:id/cancellation-request": {
    allowed: ownerOnly,
    buildRequest: targetCancellationRequest
  },
  "POST /bookings/:id/cancellation": { allowed: staffOnly, buildRequest: targetCancellationRequest },
  "POST /bookings/:id/cancellation-approval": { allowed: staffOnly, buildRequest: targetCancellationRequest },
  "POST /bookings/:id/cancellation-rejection": { allowed: staffOnly, buildRequest: targetCancellationRequest }
};
