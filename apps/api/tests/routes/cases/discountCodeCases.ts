import { createCode } from "../../bookings/salesFixtures.ts";
import { signedInUsers, staffOnly } from "../support/actors.ts";
import { targetEvent, targetRecord } from "../support/requests.ts";

function buildCodeBody({ roomOption, collaborator }) {
  return {
    code: "TIMBA",
    percent: 10,
    roomOptionIds: [roomOption.id],
    expiryDate: "2027-06-01",
    maxUses: 20,
    collaboratorId: collaborator.id,
    commissionPercent: 5
  };
}

const createEventCode = ({ event }) => createCode(event);

export const discountCodeCases = {
  "GET /events/:id/discount-codes": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /events/:id/discount-codes": { allowed: staffOnly, buildRequest: targetEvent(buildCodeBody) },
  "PATCH /discount-codes/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(createEventCode, buildCodeBody)
  },
  "DELETE /discount-codes/:id": { allowed: staffOnly, buildRequest: targetRecord(createEventCode) },
  "POST /events/:id/discount-code-checks": {
    allowed: signedInUsers,
    buildRequest: targetEvent(async (scenario) => ({ code: (await createEventCode(scenario)).code }))
  }
};
