import assert from "node:assert/strict";
import { test } from "node:test";

import { isDuringEvent } from "../src/rules/entry.ts";

const event = {
  timeZone: "Europe/Madrid",
  startDate: "2027-04-02",
  endDate: "2027-04-04",
  programmeEndsAt: "2027-04-05T03:00:00+02:00",
  busEndsAt: "2027-04-05T16:00:00+02:00"
};

const cases = [
  ["the minute before startDate", "2027-04-01T23:59:00+02:00", false],
  ["the local midnight of startDate", "2027-04-02T00:00:00+02:00", true],
  ["the last session, after endDate", "2027-04-05T02:00:00+02:00", true],
  ["the return bus journey", "2027-04-05T12:00:00+02:00", false]
];

for (const [title, instant, expected] of cases) {
  test(`isDuringEvent is ${expected} at ${title}`, () => {
    assert.equal(isDuringEvent(event, new Date(instant)), expected);
  });
}
