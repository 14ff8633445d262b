import { randomUUID } from "node:crypto";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";

import { createAssistedBooking, createLink } from "../../bookingLinks/linkFixtures.ts";
import { api, createBookingFixture, createEventFixture, staff } from "../../support/harness.ts";
import { everyone, getSharedActors, ownerAndStaff, signedInUsers } from "../support/actors.ts";
import { targetBooking, targetRecord } from "../support/requests.ts";

/** An event at which no actor has a booking, and staff have added the unregistered attendee's `booking`. */
async function createLinkScenario() {
  const eventFixture = await createEventFixture({ collaborator: getSharedActors().assignedCollaborator });
  const booking = await createAssistedBooking(staff, eventFixture);
  return { ...getSharedActors(), ...eventFixture, booking, link: await createLink(staff, booking) };
}

/** `booking` is that of the unregistered companion of `owner`. */
async function createCompanionScenario() {
  const actors = getSharedActors();
  const eventFixture = await createEventFixture({ collaborator: actors.assignedCollaborator });
  const booking = {
    id: randomUUID(),
    name: "Bea Soler",
    roomOptionId: eventFixture.roomOption.id,
    extras: []
  };
  await createBookingFixture({ eventFixture, attendee: actors.owner, companions: [booking] });
  const { code } = await createLink(actors.owner, booking);
  // The link holder has no account, and presents the code as an access token.
  return { ...actors, ...eventFixture, booking, anonymous: new ApiClient(api.url, code) };
}

function buildCompanionCase(buildBody) {
  return {
    allowed: ownerAndStaff,
    createScenario: createCompanionScenario,
    buildRequest: targetBooking(buildBody)
  };
}

const claimCase = {
  allowed: signedInUsers,
  createScenario: createLinkScenario,
  buildRequest: ({ link }) => ({ body: { code: link.code } })
};

export const bookingLinkCases = {
  "GET /bookings/:id/attendee": buildCompanionCase(),
  "PATCH /bookings/:id/attendee": buildCompanionCase(() => ({ name: "Beatriz Soler" })),
  "POST /bookings/:id/access-links": buildCompanionCase(),
  "POST /bookings/:id/access-links (teacher's student)": {
    allowed: ["assignedCollaborator", "staff"],
    buildRequest: targetRecord((scenario) => createAssistedBooking(scenario.assignedCollaborator, scenario))
  },
  "DELETE /bookings/:id/access-links": buildCompanionCase(),

  "GET /b/:code": {
    allowed: everyone,
    createScenario: createLinkScenario,
    buildRequest: ({ link }) => ({ params: { code: link.code } })
  },
  "POST /b/:code": {
    allowed: everyone,
    createScenario: createLinkScenario,
    buildRequest: ({ link }) => ({ params: { code: link.code }, body: {} })
  },
  "GET /bookings/:id/answers (link holder)": buildCompanionCase(),
  "GET /bookings/:id (link holder)": buildCompanionCase(),
  "GET /bookings/:id/receipts (link holder)": buildCompanionCase(),
  "POST /bookings/:id/cancellation-request (link holder)": buildCompanionCase(),

  "POST /me/booking-claims/preview": claimCase,
  "POST /me/booking-claims": claimCase
};
