import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { attendeesAndStaff, ownerAndStaff, signedInUsers, staffOnly } from "../support/actors.ts";
import { exchangeFrame } from "../support/exchangeFrame.ts";
import { targetEvent, targetEventUser, targetRecord } from "../support/requests.ts";

export const selectEventChannel = ({ event }) => `event:${event.id}`;
export const selectAdminChannel = ({ event, owner }) => `admin:${event.id}:${owner.id}`;

export function buildMessageFrame(channel) {
  return { type: "message", id: randomUUID(), channel, text: "Bonjour à tous" };
}

/** Targets a new message of `owner`. */
function targetMessage(selectChannel, buildBody) {
  return targetRecord(async (scenario) => {
    const frame = buildMessageFrame(selectChannel(scenario));
    assert.equal(await exchangeFrame(scenario.owner, frame), undefined);
    return frame;
  }, buildBody);
}

export const chatCases = {
  // It lists only the caller's own channels.
  "GET /events/:id/chats": { allowed: signedInUsers, buildRequest: targetEvent() },
  "GET /channels/:channel": {
    allowed: ownerAndStaff,
    buildRequest: (scenario) => ({ params: { channel: selectAdminChannel(scenario) } })
  },
  "GET /channels/:channel/messages": {
    allowed: ownerAndStaff,
    buildRequest: (scenario) => ({ params: { channel: selectAdminChannel(scenario) } })
  },
  "GET /channels/:channel/messages (event chat)": {
    allowed: attendeesAndStaff,
    buildRequest: (scenario) => ({ params: { channel: selectEventChannel(scenario) } })
  },
  "DELETE /messages/:id": { allowed: ownerAndStaff, buildRequest: targetMessage(selectEventChannel) },
  "POST /translate": {
    allowed: ownerAndStaff,
    async buildRequest(scenario) {
      const { params } = await targetMessage(selectAdminChannel)(scenario);
      return { body: { messageId: params.id, target: "es" } };
    }
  },

  "GET /events/:id/admin-chats": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/admin-chats/:userId": { allowed: staffOnly, buildRequest: targetEventUser("owner") },
  "GET /staff-chat-summaries": { allowed: staffOnly },
  "GET /events/:id/staff-chat-summary": { allowed: staffOnly, buildRequest: targetEvent() },

  "POST /messages/:id/reports": {
    allowed: ["otherAttendee", "staff"],
    buildRequest: targetMessage(selectEventChannel, () => ({ reason: "spam" }))
  },
  "DELETE /messages/:id/reports": { allowed: staffOnly, buildRequest: targetMessage(selectEventChannel) },
  "GET /events/:id/reported-messages": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/mutes": { allowed: staffOnly, buildRequest: targetEvent() },
  "PUT /events/:id/mutes/:userId": { allowed: staffOnly, buildRequest: targetEventUser("owner") },
  "DELETE /events/:id/mutes/:userId": { allowed: staffOnly, buildRequest: targetEventUser("owner") }
};
