import { buildCalendarFile } from "../../src/documents/buildCalendarFile";
import { buildEventEntry } from "../../src/documents/calendarEntries";

const event = {
  id: "1",
  name: "Salsa del Mar",
  city: "Cádiz",
  startDate: "2027-04-02",
  endDate: "2027-04-04"
};

function buildLines(changes = {}, now = "2027-03-01T11:00Z") {
  return buildCalendarFile([buildEventEntry({ ...event, ...changes })], new Date(now)).split("\r\n");
}

function getValue(lines, propertyName) {
  return lines.find((line) => line.startsWith(`${propertyName}:`)).slice(propertyName.length + 1);
}

test("writes the event as all-day dates with an exclusive end", () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining(["DTSTART;VALUE=DATE:20270402", "DTEND;VALUE=DATE:20270405"])
  );
});

test("escapes commas, semicolons and line breaks in a name", () => {
  const lines = buildLines({ name: "Son, timba;\nEND:VEVENT" });

  expect(getValue(lines, "SUMMARY")).toBe(String.raw`Son\, timba\;\nEND:VEVENT`);
});

test("gives a later export of a changed event the same UID and a higher SEQUENCE", () => {
  const firstLines = buildLines();

  const laterLines = buildLines({ name: "Salsa del Sol", startDate: "2027-04-01" }, "2027-03-02T11:00Z");

  expect(getValue(laterLines, "UID")).toBe(getValue(firstLines, "UID"));
  expect(Number(getValue(laterLines, "SEQUENCE"))).toBeGreaterThan(Number(getValue(firstLines, "SEQUENCE")));
});
