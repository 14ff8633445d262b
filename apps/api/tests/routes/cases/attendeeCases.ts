import { createUser, requireData } from "../../support/harness.ts";
import {
  attendees,
  attendeesAndStaff,
  getSharedActors,
  ownerOnly,
  signedInUsers
} from "../support/actors.ts";
import { targetEvent, targetRecord } from "../support/requests.ts";

function requestConnectionToOwner({ otherAttendee, owner, event }) {
  return requireData(otherAttendee.post(`/events/${event.id}/connections`, { toUserId: owner.id }));
}

const blockCase = {
  allowed: signedInUsers,
  createScenario: getSharedActors,
  buildRequest: targetRecord(() => createUser())
};

export const attendeeCases = {
  "GET /events/:id/attendees": { allowed: attendeesAndStaff, buildRequest: targetEvent() },
  "GET /events/:id/attendees/:userId": {
    allowed: attendeesAndStaff,
    buildRequest: ({ event, owner }) => ({ params: { id: event.id, userId: owner.id } })
  },

  "GET /events/:id/connections": { allowed: attendeesAndStaff, buildRequest: targetEvent() },
  "POST /events/:id/connections": {
    allowed: attendees,
    buildRequest: targetEvent(({ owner, otherAttendee }, client) => ({
      toUserId: client === owner ? otherAttendee.id : owner.id
    }))
  },
  "PATCH /connections/:id": {
    allowed: ownerOnly,
    buildRequest: targetRecord(requestConnectionToOwner, () => ({ state: "accepted" }))
  },
  "DELETE /connections/:id": { allowed: attendees, buildRequest: targetRecord(requestConnectionToOwner) },

  "GET /me/blocks": { allowed: signedInUsers },
  "PUT /me/blocks/:id": blockCase,
  "DELETE /me/blocks/:id": blockCase
};
