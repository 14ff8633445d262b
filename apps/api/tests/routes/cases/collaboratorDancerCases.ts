import { randomUUID } from "node:crypto";

import { targetEvent } from "../support/requests.ts";

const allowed = ["assignedCollaborator"];

function buildBatchBody({ booking }) {
  return { payments: [{ id: randomUUID(), bookingId: booking.id, amountCents: 1_000 }] };
}

export const collaboratorDancerCases = {
  "GET /events/:id/my-dancers": { allowed, buildRequest: targetEvent() },
  "POST /events/:id/cash-payment-batches": { allowed, buildRequest: targetEvent(buildBatchBody) }
};
