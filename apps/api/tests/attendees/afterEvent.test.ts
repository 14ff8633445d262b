import assert from "node:assert/strict";
import { test } from "node:test";

import { ChatClient } from "@rueda/dev-api/client/ChatClient";
import { getEventChannel } from "@rueda/shared/rules/chatChannels";

import { createConfirmedAttendee, createEventFixture, fakes, staff } from "../support/harness.ts";

/** 23:59 in Madrid on the 14th day after `endDate`, and one minute later. */
const LAST_MINUTE = "2027-02-14T22:59:00.000Z";
const CLOSING_TIME = "2027-02-14T23:00:00.000Z";

const eventFixture = await createEventFixture({ startDate: "2027-01-29" });
const eventPath = `/events/${eventFixture.event.id}`;
const { attendee } = await createConfirmedAttendee(eventFixture);
const { attendee: peer } = await createConfirmedAttendee(eventFixture, { listed: true });

const peopleRequests = {
  "the attendee list": () => attendee.get(`${eventPath}/attendees`),
  "a profile": () => attendee.get(`${eventPath}/attendees/${peer.id}`),
  "a connection request": () => attendee.post(`${eventPath}/connections`, { toUserId: peer.id })
};

for (const [name, sendRequest] of Object.entries(peopleRequests)) {
  test(`serves ${name} until the 14th day ends`, async () => {
    fakes.clock.setTime(LAST_MINUTE);

    assert.equal((await sendRequest()).status, 200);
  });

  test(`refuses ${name} on the 15th day`, async () => {
    fakes.clock.setTime(CLOSING_TIME);

    assert.equal((await sendRequest()).error.code, "PEOPLE_CLOSED");
  });
}

test("serves the attendee list to staff on the 15th day", async () => {
  fakes.clock.setTime(CLOSING_TIME);

  assert.equal((await staff.get(`${eventPath}/attendees`)).status, 200);
});

test("accepts a message to the event chat on the 14th day", async () => {
  fakes.clock.setTime(LAST_MINUTE);
  await attendee.refreshTokens();
  const chat = await ChatClient.subscribe(attendee, getEventChannel(eventFixture.event.id));

  const message = await chat.sendMessage({ text: "Who has the group photo?" });

  assert.equal(message.text, "Who has the group photo?");
});

test("refuses location sharing while People is still open", async () => {
  fakes.clock.setTime("2027-01-31T23:00:00.000Z");

  const response = await attendee.put(`${eventPath}/location-share`, { enabled: true });

  assert.equal(response.error.code, "EVENT_NOT_RUNNING");
});
