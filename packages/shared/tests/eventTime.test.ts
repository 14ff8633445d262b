import assert from "node:assert/strict";
import { test } from "node:test";

import { getEventStatus, getInstant, getLocalDate, isHubOpen } from "../src/rules/eventTime.ts";

// Madrid changes from UTC+1 to UTC+2 during this event's last night.
const event = {
  publicationStatus: "open",
  timeZone: "Europe/Madrid",
  startDate: "2027-03-26",
  endDate: "2027-03-28",
  programmeEndsAt: null,
  busEndsAt: null
};

const statusesByInstant = {
  "2027-03-25T22:59:59Z": "open",
  "2027-03-25T23:00:00Z": "running",
  "2027-03-28T21:59:59Z": "running",
  "2027-03-28T22:00:00Z": "finished"
};
for (const [instant, expectedStatus] of Object.entries(statusesByInstant)) {
  test(`derives status ${expectedStatus} at ${instant}`, () => {
    assert.equal(getEventStatus(event, new Date(instant)), expectedStatus);
  });
}

test("keeps a draft a draft during its dates", () => {
  assert.equal(getEventStatus({ ...event, publicationStatus: "draft" }, new Date("2027-03-27")), "draft");
});

test("converts a wall-clock time with the offset of its own date", () => {
  assert.equal(getInstant("2027-04-03", "10:00", "Europe/Madrid").toISOString(), "2027-04-03T08:00:00.000Z");
});

test("opens the hub 3 days before startDate", () => {
  assert.equal(isHubOpen(event, new Date("2027-03-22T22:59:00Z")), false);
  assert.equal(isHubOpen(event, new Date("2027-03-22T23:00:00Z")), true);
});

test("closes the hub after endDate", () => {
  assert.equal(isHubOpen(event, new Date("2027-03-28T22:00:00Z")), false);
});

for (const field of ["programmeEndsAt", "busEndsAt"]) {
  test(`keeps the hub open until ${field}`, () => {
    assert.equal(
      isHubOpen({ ...event, [field]: "2027-03-29T14:00:00Z" }, new Date("2027-03-29T13:59:00Z")),
      true
    );
  });
}

for (const [timeZone, midnight] of [
  ["Europe/Madrid", "2027-03-28T22:00:00Z"],
  ["Atlantic/Canary", "2027-03-28T23:00:00Z"],
  ["Asia/Kathmandu", "2027-03-28T18:15:00Z"]
]) {
  test(`changes the date in ${timeZone} exactly at its midnight`, () => {
    const instants = [new Date(Date.parse(midnight) - 1), new Date(midnight)];

    assert.deepEqual(
      instants.map((instant) => getLocalDate(instant, timeZone)),
      ["2027-03-28", "2027-03-29"]
    );
  });
}

test("gives one instant its own date in each time zone", () => {
  const instant = new Date("2027-03-28T22:30:00Z");

  assert.deepEqual(
    [getLocalDate(instant, "Europe/Madrid"), getLocalDate(instant, "Atlantic/Canary")],
    ["2027-03-29", "2027-03-28"]
  );
});
