import assert from "node:assert/strict";
import { test } from "node:test";

import { moveSessionPeriod } from "../src/rules/programme.ts";

const withinMadrid = { fromTimeZone: "Europe/Madrid", toTimeZone: "Europe/Madrid" };
/** 10:00 to 11:00 in Madrid, in winter time. */
const period = { start: "2027-03-20T09:00:00.000Z", end: "2027-03-20T10:00:00.000Z" };

test("keeps the local times of a period that moves into summer time", () => {
  assert.deepEqual(moveSessionPeriod(period, { ...withinMadrid, dayCount: 14 }), {
    start: "2027-04-03T08:00:00.000Z",
    end: "2027-04-03T09:00:00.000Z"
  });
});

test("keeps the local times of a period that moves to another time zone", () => {
  assert.deepEqual(
    moveSessionPeriod(period, { ...withinMadrid, toTimeZone: "Atlantic/Canary", dayCount: 0 }),
    {
      start: "2027-03-20T10:00:00.000Z",
      end: "2027-03-20T11:00:00.000Z"
    }
  );
});

test("keeps the duration of 02:30 to 03:00 on the night that skips that hour", () => {
  const nightPeriod = { start: "2027-03-21T01:30:00.000Z", end: "2027-03-21T02:00:00.000Z" };

  const { start, end } = moveSessionPeriod(nightPeriod, { ...withinMadrid, dayCount: 7 });

  assert.equal(Date.parse(end) - Date.parse(start), 30 * 60_000);
});
