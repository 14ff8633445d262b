import assert from "node:assert/strict";
import { test } from "node:test";

import { isOutsideTravelDays, isStopOneDayEarly } from "../src/rules/busStops.ts";

const cases = [
  ["after a stop at 23:00", "00:30", ["16T23:00"], true],
  ["beside another stop with the same mistake", "01:30", ["16T00:30", "16T23:00"], true],
  ["after a stop at 23:00 of the previous day", "00:30", ["15T23:00"], false],
  ["as the departure of a morning route", "05:30", ["16T07:00", "16T12:00"], false],
  ["as the first stop", "00:30", [], false]
];
for (const [description, time, otherTimes, expected] of cases) {
  test(`isStopOneDayEarly is ${expected} for ${time} ${description}`, () => {
    const otherStops = otherTimes.map((dayTime) => ({ time: `2027-01-${dayTime}+01:00` }));

    assert.equal(isStopOneDayEarly({ date: "2027-01-16", time }, otherStops, "Europe/Madrid"), expected);
  });
}

test("counts the day before and the day after an event as travel days", () => {
  const event = { startDate: "2027-01-15", endDate: "2027-01-17" };
  const dates = ["2027-01-13", "2027-01-14", "2027-01-18", "2027-01-19"];

  assert.deepEqual(
    dates.filter((date) => isOutsideTravelDays(date, event)),
    ["2027-01-13", "2027-01-19"]
  );
});
