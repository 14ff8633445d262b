import { requireData } from "@rueda/dev-api/client/ApiClient";
import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

async function getRunningEventId(staff: UserClient) {
  const events = await requireData(staff.get<Event[]>("/events"));
  return events.find((event) => event.status === "running")?.id;
}

function createToolPath(tool: string) {
  return async (staff: UserClient) => `/manage/events/${await getRunningEventId(staff)}/${tool}`;
}

function createBookingPath(eventStatus: Event["status"], formatPath: (booking: Booking) => string) {
  return async (attendee: UserClient) => {
    const bookings = await requireData(attendee.get<Booking[]>("/me/bookings"));
    const booking = bookings.find(({ event }) => event.status === eventStatus);
    if (!booking) throw new Error(`the attendee has no booking for an event with status ${eventStatus}`);
    return formatPath(booking);
  };
}

async function scanCode(page: Page, code: string) {
  await fillField(page, "Code to scan", code);
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Scan next" }).waitFor();
}

async function scanGuest(page: Page, staff: UserClient, name: string) {
  const searchPath = `/events/${await getRunningEventId(staff)}/bookings?query=${name}`;
  const [match] = await requireData(staff.get<Booking[]>(searchPath));
  if (!match) throw new Error(`no booking matches name ${name}`);
  await scanCode(page, (await staff.getBooking(match.id)).qrToken);
}

async function admitOffline(page: Page, staff: UserClient) {
  await page.context().setOffline(true);
  await scanGuest(page, staff, "Lucia");
  await pressButton(page, "Scan next");
}

const scanner = { role: "staff", path: createToolPath("scanner") } as const;
const guestList = { role: "staff", path: createToolPath("guest-list") } as const;
const crew = { role: "staff", path: createToolPath("crew") } as const;

export const scenarios: Scenario[] = [
  {
    name: "hub",
    role: "attendee",
    path: createBookingPath("running", ({ eventId }) => `/events/${eventId}/hub/bus`)
  },
  {
    name: "hub-closed",
    role: "attendee",
    path: createBookingPath("open", ({ eventId }) => `/events/${eventId}/hub/map`)
  },
  { name: "qr", role: "attendee", path: createBookingPath("running", ({ id }) => `/bookings/${id}/qr`) },
  { name: "crew-shortcuts", role: "crew", path: "/" },
  { ...scanner, name: "scanner" },
  { ...scanner, name: "valid", steps: (page, staff) => scanGuest(page, staff, "Javier") },
  {
    ...scanner,
    name: "undo-scan",
    async steps(page, staff) {
      await scanGuest(page, staff, "Alvaro");
      await pressButton(page, "Undo");
    }
  },
  { ...scanner, name: "used", steps: (page, staff) => scanGuest(page, staff, "Maria") },
  { ...scanner, name: "invalid", steps: (page) => scanCode(page, "a boarding pass") },
  { ...scanner, name: "queued", steps: admitOffline },
  {
    ...scanner,
    name: "sign-out-warning",
    async steps(page, staff) {
      await admitOffline(page, staff);
      await pressButton(page, "Back");
      await page.getByLabel("Profile", { exact: true }).click();
      await pressButton(page, "Sign out");
    }
  },
  { name: "conflicts", role: "staff", path: createToolPath("scan-conflicts") },
  { ...guestList, name: "guest-list" },
  { ...guestList, name: "check-in", steps: (page) => pressButton(page, /Annika/) },
  { ...guestList, name: "undo", steps: (page) => pressButton(page, /Camille/) },
  { ...crew, name: "crew" },
  {
    ...crew,
    name: "crew-remove",
    steps: (page) =>
      page
        .getByRole("button", { name: /^Remove/ })
        .first()
        .click()
  }
];
