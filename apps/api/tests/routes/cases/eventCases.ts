import { createEventFixture, requireData } from "../../support/harness.ts";
import { attendeesAndStaff, everyone, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetEvent, targetEventUser, targetRecord } from "../support/requests.ts";

const eventFields = {
  name: "Málaga Salsa Weekend",
  city: "Málaga",
  description: "Two nights of salsa.",
  timeZone: "Europe/Madrid",
  startDate: "2027-09-10",
  endDate: "2027-09-12",
  lastDueDate: "2027-09-01",
  maxInstalments: 3,
  whatsappNumber: "+34600100200"
};
const roomOptionFields = { type: "shared_double", priceCents: 20_000, capacity: 10 };
const extraFields = { name: "Towel", priceCents: 900, sizes: [], stock: 10 };
const announcementFields = { title: "Bus", body: "It leaves at ten." };

function sendAnnouncement({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/announcements`, announcementFields));
}

function createDraft({ staff }) {
  return requireData(staff.post("/events", eventFields));
}

async function createOpenEvent({ assignedCollaborator }) {
  return (await createEventFixture({ collaborator: assignedCollaborator })).event;
}

export function createRoomOption({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/room-options`, roomOptionFields));
}

export const eventCases = {
  "GET /events": { allowed: everyone },
  "GET /events/:id": { allowed: everyone, buildRequest: targetEvent() },
  "GET /events/:id (draft)": {
    allowed: staffOnly,
    anonymousStatus: 404,
    buildRequest: targetRecord(createDraft)
  },
  "GET /events/:id/programme (draft)": {
    allowed: staffOnly,
    anonymousStatus: 404,
    buildRequest: targetRecord(createDraft)
  },
  "POST /events": { allowed: staffOnly, buildRequest: () => ({ body: eventFields }) },
  "PATCH /events/:id": { allowed: staffOnly, buildRequest: targetEvent(() => eventFields) },
  "DELETE /events/:id": { allowed: staffOnly, buildRequest: targetRecord(createDraft) },
  "GET /events/:id/move-preview": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /events/:id/cancellation": {
    allowed: staffOnly,
    buildRequest: targetRecord(createOpenEvent, () => ({ note: "The hotel has closed." }))
  },
  "POST /events/:id/duplicate": {
    allowed: staffOnly,
    buildRequest: targetEvent(() => ({ name: "Next edition", startDate: "2028-07-14" }))
  },
  "GET /events/:id/dashboard": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/exports/:table.:format": {
    allowed: staffOnly,
    buildRequest: ({ event }) => ({ params: { id: event.id, table: "bookings", format: "csv" } })
  },

  "POST /events/:id/room-options": { allowed: staffOnly, buildRequest: targetEvent(() => roomOptionFields) },
  "PATCH /room-options/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(
      ({ roomOption }) => roomOption,
      () => ({ capacity: 20 })
    )
  },
  "DELETE /room-options/:id": { allowed: staffOnly, buildRequest: targetRecord(createRoomOption) },
  "POST /events/:id/extras": { allowed: staffOnly, buildRequest: targetEvent(() => extraFields) },
  "PATCH /extras/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(
      ({ extra }) => extra,
      () => extraFields
    )
  },
  "DELETE /extras/:id": { allowed: staffOnly, buildRequest: targetRecord(({ extra }) => extra) },

  "PUT /events/:id/collaborators/:userId": {
    allowed: staffOnly,
    buildRequest: targetEventUser("unassignedCollaborator")
  },
  "DELETE /events/:id/collaborators/:userId": {
    allowed: staffOnly,
    buildRequest: targetEventUser("assignedCollaborator")
  },
  "GET /me/crew-assignments": { allowed: signedInUsers },
  "GET /events/:id/crew": { allowed: staffOnly, buildRequest: targetEvent() },
  "PUT /events/:id/crew/:duty/:userId": {
    allowed: staffOnly,
    buildRequest: targetEventUser("owner", { duty: "door" })
  },
  "DELETE /events/:id/crew/:duty/:userId": {
    allowed: staffOnly,
    buildRequest: targetEventUser("doorCrew", { duty: "door" })
  },

  "GET /events/:id/announcements": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/announcements/recipient-count": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /events/:id/announcements": {
    allowed: staffOnly,
    buildRequest: targetEvent(() => announcementFields)
  },
  "POST /announcements/:id/translation": {
    allowed: attendeesAndStaff,
    buildRequest: targetRecord(sendAnnouncement, () => ({ target: "fr" }))
  }
};
