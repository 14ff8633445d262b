import { requireData } from "../../support/harness.ts";
import { everyone, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetEvent, targetRecord } from "../support/requests.ts";

function buildSessionBody({ event: { startDate } }) {
  return {
    title: "Son cubano",
    room: "Main hall",
    start: `${startDate}T10:00:00Z`,
    end: `${startDate}T11:00:00Z`
  };
}

function createSession({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/programme`, buildSessionBody({ event })));
}

function buildImportRequest({ event }) {
  const content = `title,date,start,end,room\nSon cubano,${event.startDate},18:00,19:00,Main hall\n`;
  return { params: { id: event.id }, file: { name: "programme.csv", content } };
}

async function buildFavouriteRequest(scenario) {
  const session = await createSession(scenario);
  return { body: { changes: [{ sessionId: session.id, isFavourite: true }] } };
}

export const programmeCases = {
  "GET /me/favourites": { allowed: signedInUsers },
  "PATCH /me/favourites": { allowed: signedInUsers, buildRequest: buildFavouriteRequest },
  "GET /events/:id/programme": { allowed: everyone, buildRequest: targetEvent() },
  "POST /events/:id/programme": { allowed: staffOnly, buildRequest: targetEvent(buildSessionBody) },
  "PUT /programme-sessions/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(createSession, buildSessionBody)
  },
  "DELETE /programme-sessions/:id": { allowed: staffOnly, buildRequest: targetRecord(createSession) },
  "POST /events/:id/programme/import-preview": { allowed: staffOnly, buildRequest: buildImportRequest },
  "POST /events/:id/programme/import": { allowed: staffOnly, buildRequest: buildImportRequest },
  "GET /events/:id/programme/template.xlsx": { allowed: staffOnly, buildRequest: targetEvent() }
};
