import { randomUUID } from "node:crypto";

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

const targetCancellationRequest = targetRecord(({ owner, booking }) =>
  requireData(owner.post(`/bookings/${booking.id}/cancellation-request`))
);

export const bookingCases = {
  "POST /bookings": {
    allowed: signedInUsers,
    createScenario: getSharedActors,
    buildRequest: buildBookingRequest
  },
  "GET /me/bookings": { allowed: signedInUsers },
  "GET /bookings/:id": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "GET /bookings/:id/history": { allowed: staffOnly, buildRequest: targetBooking() },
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
