import { randomUUID } from "node:crypto";

import { createSeatRoute } from "../../bookings/salesFixtures.ts";
import { requireData } from "../../support/harness.ts";
import { ownerAndStaff, ownerOnly, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetBooking, targetEvent, targetRecord } from "../support/requests.ts";
import { createRoomOption } from "./eventCases.ts";

/** An actor without a booking for the event. */
const RECIPIENT = "doorCrew";

const selectExtras = ({ extra }) => [{ extraId: extra.id, size: "M", qty: 1 }];

async function buildChangeBody(scenario) {
  const roomOption = await createRoomOption(scenario);
  return { roomOptionId: roomOption.id, extras: selectExtras(scenario), discountCents: 500, note: "Teacher" };
}

async function buildSeatBody({ event }) {
  const { stops } = await createSeatRoute(event);
  return { id: randomUUID(), stopId: stops[0].id };
}

function buildTransferBody(scenario) {
  return { id: randomUUID(), email: scenario[RECIPIENT].user.email };
}

function offerTransfer(scenario) {
  const { owner, booking } = scenario;
  return requireData(owner.post(`/bookings/${booking.id}/transfers`, buildTransferBody(scenario)));
}

async function acceptTransfer(scenario) {
  const { id } = await offerTransfer(scenario);
  return requireData(scenario[RECIPIENT].patch(`/transfers/${id}`, { state: "accepted" }));
}

export const bookingChangeCases = {
  "PATCH /bookings/:id": { allowed: staffOnly, buildRequest: targetBooking(buildChangeBody) },
  "POST /bookings/:id/extras": {
    allowed: ownerOnly,
    buildRequest: targetBooking((scenario) => ({ id: randomUUID(), extras: selectExtras(scenario) }))
  },
  "POST /bookings/:id/bus-seats": { allowed: ownerAndStaff, buildRequest: targetBooking(buildSeatBody) },
  "PATCH /bookings/:id/instalments/:index": {
    allowed: staffOnly,
    buildRequest: ({ booking, event }) => ({
      params: { id: booking.id, index: booking.instalments.length - 1 },
      body: { dueDate: event.endDate }
    })
  },
  "PUT /bookings/:id/collaborator": {
    allowed: ownerAndStaff,
    buildRequest: targetBooking(({ collaborator }) => ({ collaboratorId: collaborator.id }))
  },
  "POST /events/:id/bookings/release": {
    allowed: staffOnly,
    buildRequest: targetEvent(({ booking }) => ({ bookingIds: [booking.id] }))
  },

  "GET /me/transfers": { allowed: signedInUsers },
  "GET /events/:id/transfers": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /bookings/:id/transfers": { allowed: ownerOnly, buildRequest: targetBooking(buildTransferBody) },
  "PATCH /transfers/:id (accepted)": {
    allowed: [RECIPIENT],
    buildRequest: targetRecord(offerTransfer, () => ({ state: "accepted" }))
  },
  "PATCH /transfers/:id (approved)": {
    allowed: staffOnly,
    buildRequest: targetRecord(acceptTransfer, () => ({ state: "approved" }))
  },
  "PATCH /transfers/:id": {
    allowed: ownerOnly,
    buildRequest: targetRecord(offerTransfer, () => ({ state: "withdrawn" }))
  }
};
