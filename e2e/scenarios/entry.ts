import { requireData } from "@rueda/dev-api/client/ApiClient";
import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

async function getRunningEventId(client: UserClient) {
  const scope = client.user.role === "staff" ? "all" : "assigned";
  const events = await requireData(client.get<Event[]>(`/events?scope=${scope}`));
  return events.find((event) => event.status === "running")?.id;
}

function createToolPath(tool: string) {
  return async (client: UserClient) => `/manage/events/${await getRunningEventId(client)}/${tool}`;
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

async function scanGuest(page: Page, client: UserClient, name: string) {
  const searchPath = `/events/${await getRunningEventId(client)}/bookings?query=${name}`;
  const [match] = await requireData(client.get<Booking[]>(searchPath));
  if (!match) throw new Error(`no booking matches name ${name}`);
  await scanCode(page, (await client.getBooking(match.id)).qrToken);
}

async function admitOffline(page: Page, client: UserClient) {
  await page.context().setOffline(true);
  await scanGuest(page, client, "Lucia");
  await pressButton(page, "Scan next");
}

const scanner = { role: "staff", path: createToolPath("scanner") } as const;
const guestList = { role: "staff", path: createToolPath("guest-list") } as const;
const crew = { role: "staff", path: createToolPath("crew") } as const;

const boarding = { role: "staff", path: createToolPath("boarding") } as const;
const sellerScanner = { role: "collaborator", path: createToolPath("scanner") } as const;
const cashTab = { role: "collaborator", path: "/cash" } as const;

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
      await pressButton(page, "Undo entry");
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
  { ...sellerScanner, name: "seller-scanner" },
  { ...sellerScanner, name: "debt", steps: (page, seller) => scanGuest(page, seller, "Amparo") },
  {
    ...sellerScanner,
    name: "collect",
    async steps(page, seller) {
      await scanGuest(page, seller, "Vicent");
      await pressButton(page, /^Collect/);
    }
  },
  {
    ...sellerScanner,
    name: "collected",
    async steps(page, seller) {
      await scanGuest(page, seller, "Neus");
      await pressButton(page, /^Collect/);
      await pressButton(page, /^Confirm/);
      await page.getByText(/^Receipt/).waitFor();
      await page.getByRole("checkbox").click();
      await page.getByText("Handed over").waitFor();
    }
  },
  {
    ...sellerScanner,
    name: "sell",
    async steps(page) {
      await pressButton(page, "Sell");
      await fillField(page, "Full name", "Pau Roig");
      await page.getByRole("radio").first().click();
    }
  },
  { ...boarding, name: "boarding" },
  { ...boarding, name: "boarding-scanner", steps: (page) => pressButton(page, "Scan codes") },
  {
    ...boarding,
    name: "boarding-used",
    async steps(page, staff) {
      await pressButton(page, "Scan codes");
      await scanGuest(page, staff, "Amparo");
    }
  },
  { ...cashTab, name: "cash-links" },
  { ...cashTab, name: "my-dancers", steps: (page) => pressButton(page, /My dancers/) },
  {
    ...cashTab,
    name: "record-instalments",
    async steps(page) {
      await pressButton(page, "Record instalments");
      await page.getByRole("checkbox", { name: /Rut/ }).click();
      await pressButton(page, /^Record €/);
      await pressButton(page, /^Confirm/);
      await page.getByText(/^Receipt/).waitFor();
      await page.getByRole("checkbox", { name: /Ximo/ }).click();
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
