import { attendeesAndStaff, ownerAndStaff, signedInUsers, staffOnly } from "../support/actors.ts";
import { buildMessageFrame, selectAdminChannel, selectEventChannel } from "./chatCases.ts";

function createChannelCase(allowed, selectChannel, fields) {
  return { allowed, buildFrame: (scenario) => ({ ...fields, channel: selectChannel(scenario) }) };
}

function createMessageCase(allowed, selectChannel) {
  return { allowed, buildFrame: (scenario) => buildMessageFrame(selectChannel(scenario)) };
}

const subscribe = { type: "subscribe" };
const read = { type: "read", sequence: 1 };
const typing = { type: "typing" };

/** The authorization matrix of the WebSocket. A key is the frame's type, then the kind of its channel. */
export const frameCases = {
  auth: {
    allowed: signedInUsers,
    buildFrame: (_scenario, { accessToken = "" }) => ({ type: "auth", accessToken })
  },
  read_changes: { allowed: signedInUsers, buildFrame: () => ({ type: "read_changes" }) },
  ping: { allowed: signedInUsers, buildFrame: () => ({ type: "ping" }) },

  "subscribe event": createChannelCase(attendeesAndStaff, selectEventChannel, subscribe),
  "subscribe admin": createChannelCase(ownerAndStaff, selectAdminChannel, subscribe),
  "subscribe bus": createChannelCase(
    ["busCrew", ...attendeesAndStaff],
    ({ event }) => `bus:${event.id}`,
    subscribe
  ),
  "subscribe staff": createChannelCase(staffOnly, ({ event }) => `staff:${event.id}`, subscribe),
  "unsubscribe event": createChannelCase(signedInUsers, selectEventChannel, { type: "unsubscribe" }),

  "message event": createMessageCase(attendeesAndStaff, selectEventChannel),
  "message admin": createMessageCase(ownerAndStaff, selectAdminChannel),
  "read event": createChannelCase(attendeesAndStaff, selectEventChannel, read),
  "read admin": createChannelCase(ownerAndStaff, selectAdminChannel, read),
  "typing event": createChannelCase(attendeesAndStaff, selectEventChannel, typing),
  "typing admin": createChannelCase(ownerAndStaff, selectAdminChannel, typing)
};
