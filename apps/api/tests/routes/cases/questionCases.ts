import { randomUUID } from "node:crypto";

import { requireData } from "../../support/harness.ts";
import { ownerAndStaff, staffOnly } from "../support/actors.ts";
import { targetBooking, targetEvent, targetRecord } from "../support/requests.ts";

const questionFields = { type: "choice", label: "Your level", choices: ["Beginner", "Advanced"] };

function createQuestion({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/questions`, questionFields));
}

async function buildAnswersBody(scenario) {
  return { answers: { [(await createQuestion(scenario)).id]: "Beginner" } };
}

async function buildRoleBody({ staff, event }) {
  await requireData(staff.patch(`/events/${event.id}`, { asksDanceRole: true }));
  return { danceRole: "leader" };
}

export const questionCases = {
  "POST /events/:id/questions": {
    allowed: staffOnly,
    buildRequest: targetEvent(() => ({ ...questionFields, id: randomUUID() }))
  },
  "PATCH /questions/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(createQuestion, () => ({ isRequired: true }))
  },
  "DELETE /questions/:id": { allowed: staffOnly, buildRequest: targetRecord(createQuestion) },

  "GET /bookings/:id/answers": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "PATCH /bookings/:id/answers": { allowed: ownerAndStaff, buildRequest: targetBooking(buildAnswersBody) },
  "PUT /bookings/:id/dance-role": { allowed: ownerAndStaff, buildRequest: targetBooking(buildRoleBody) }
};
