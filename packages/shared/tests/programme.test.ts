import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getProgrammeDay,
  isSessionRunning,
  listNextSessions,
  listOverlappingSessions,
  normalizeLabel
} from "../src/rules/programme.ts";

function buildSession(id, startTime, endTime) {
  return { id, start: `2027-04-03T${startTime}:00.000Z`, end: `2027-04-03T${endTime}:00.000Z` };
}

const programmeDays = [
  ["2027-04-04T01:30+02:00", "2027-04-03"],
  ["2027-04-04T05:59+02:00", "2027-04-03"],
  ["2027-04-04T06:00+02:00", "2027-04-04"],
  // The clocks go forward, then back.
  ["2027-03-28T06:00+02:00", "2027-03-28"],
  ["2027-10-31T05:30+01:00", "2027-10-30"]
];
for (const [instant, expectedDay] of programmeDays) {
  test(`assigns ${instant} in Madrid to programme day ${expectedDay}`, () => {
    assert.equal(getProgrammeDay(instant, "Europe/Madrid"), expectedDay);
  });
}

test("counts a session as running from its start until, but not at, its end", () => {
  const session = buildSession("a", "10:00", "11:00");

  assert.equal(isSessionRunning(session, new Date(session.start)), true);
  assert.equal(isSessionRunning(session, new Date(session.end)), false);
});

test("lists every session with the next start", () => {
  const nextSessions = [buildSession("b", "11:00", "12:00"), buildSession("c", "11:00", "13:00")];
  const sessions = [
    buildSession("a", "10:00", "11:00"),
    ...nextSessions,
    buildSession("d", "12:00", "13:00")
  ];

  assert.deepEqual(listNextSessions(sessions, new Date("2027-04-03T10:30Z")), nextSessions);
});

test("lists an overlapping session but not a back-to-back one", () => {
  const session = buildSession("a", "10:00", "11:00");
  const overlapping = buildSession("b", "10:59", "12:00");

  assert.deepEqual(
    listOverlappingSessions(session, [session, overlapping, buildSession("c", "11:00", "12:00")]),
    [overlapping]
  );
});

for (const label of ["INICIACIÓN", "Iniciación.", "Ｉｎｉｃｉａｃｉｏｎ"]) {
  test(`normalises the label "${label}"`, () => {
    assert.equal(normalizeLabel(label), "iniciacion");
  });
}
