import * as ExpoCalendar from "expo-calendar";
import { Platform } from "react-native";
import { calendar } from "../../src/device/native/calendar";
import { buildEventEntry } from "../../src/documents/calendarEntries";

jest.mock("expo-calendar", () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn()
}));

const eventEntry = buildEventEntry({
  name: "Salsa del Mar",
  city: "Cádiz",
  startDate: "2027-04-02",
  endDate: "2027-04-04"
});
const dueDateEntry = { key: "instalment-1", title: "Pay €100.00", start: "2027-01-05", end: "2027-01-06" };
const sessionEntry = { key: "session-1", title: "Son", start: "2027-04-03T08:00Z", end: "2027-04-03T09:00Z" };

function createNativeCalendar(properties = {}) {
  const items = new Set();
  return {
    allowsModifications: true,
    isVisible: true,
    ...properties,
    listItems: () => [...items],
    listEvents: async (start, end) =>
      [...items].filter((item) => item.endDate > start && item.startDate < end),
    async createEvent(details) {
      const item = {
        ...details,
        update: async (changes) => Object.assign(item, changes),
        delete: async () => items.delete(item)
      };
      items.add(item);
    }
  };
}

let defaultCalendar;
const listTitles = () => defaultCalendar.listItems().map(({ title }) => title);

beforeEach(() => {
  defaultCalendar = createNativeCalendar({ isPrimary: true });
  ExpoCalendar.requestCalendarPermissions.mockResolvedValue({ granted: true });
  ExpoCalendar.getDefaultCalendarSync.mockReturnValue(defaultCalendar);
  ExpoCalendar.getCalendars.mockResolvedValue([
    createNativeCalendar({ isPrimary: true, allowsModifications: false }),
    createNativeCalendar({ isPrimary: true, isVisible: false }),
    createNativeCalendar(),
    defaultCalendar
  ]);
});

test("stores an event's days in the platform's all-day format", async () => {
  await calendar.replaceEntries("1", [eventEntry]);

  const expectedPeriod = Platform.select({
    ios: { startDate: new Date(2027, 3, 2), endDate: new Date(2027, 3, 4, 23, 59, 59) },
    android: {
      startDate: new Date("2027-04-02T00:00Z"),
      endDate: new Date("2027-04-05T00:00Z"),
      timeZone: "UTC"
    }
  });
  expect(defaultCalendar.listItems()).toMatchObject([{ allDay: true, location: "Cádiz", ...expectedPeriod }]);
});

test("stores a session at its instants", async () => {
  await calendar.replaceEntries("1", [sessionEntry]);

  expect(defaultCalendar.listItems()).toMatchObject([
    { allDay: false, startDate: new Date(sessionEntry.start), endDate: new Date(sessionEntry.end) }
  ]);
});

test("updates a moved entry instead of duplicating it", async () => {
  await calendar.replaceEntries("1", [dueDateEntry]);

  await calendar.replaceEntries("1", [
    { ...dueDateEntry, title: "Pay €50.00", start: "2027-03-05", end: "2027-03-06" }
  ]);

  expect(listTitles()).toEqual(["Pay €50.00"]);
});

test("finds an entry whose notes the user has extended", async () => {
  await calendar.replaceEntries("1", [eventEntry]);
  const [item] = defaultCalendar.listItems();
  item.notes = `Pack shoes\n${item.notes}\nTrain at 9`;

  await calendar.replaceEntries("1", [eventEntry]);

  expect(defaultCalendar.listItems()).toMatchObject([{ notes: expect.stringContaining("Pack shoes") }]);
});

test("removes a due date that a later call omits", async () => {
  await calendar.replaceEntries("1", [eventEntry, dueDateEntry]);

  await calendar.replaceEntries("1", [eventEntry]);

  expect(listTitles()).toEqual(["Salsa del Mar"]);
});

test("keeps the user's own entries and those of another event", async () => {
  await defaultCalendar.createEvent({
    title: "Dentist",
    notes: null,
    startDate: new Date("2027-04-01T09:00Z"),
    endDate: new Date("2027-04-01T10:00Z")
  });
  await calendar.replaceEntries("2", [{ ...eventEntry, title: "Timba Fest" }]);

  await calendar.replaceEntries("1", [eventEntry]);

  expect(listTitles()).toEqual(["Dentist", "Timba Fest", "Salsa del Mar"]);
});

test("reports a denied permission", async () => {
  ExpoCalendar.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.replaceEntries("1", [eventEntry])).toBe("permission_denied");
});

test("reports an Android phone without a calendar", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  ExpoCalendar.getCalendars.mockResolvedValue([]);

  const result = await calendar.replaceEntries("1", [eventEntry]);
  platform.restore();

  expect(result).toBe("no_calendar");
});
