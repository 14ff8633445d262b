import { randomUUID } from "node:crypto";

import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

/** The booking that the seeded account `email` has for the event in `city`. */
async function findBooking({ baseUrl }: ApiClient, city: string, email = testLogins.attendee) {
  const owner = await UserClient.signIn(baseUrl, email);
  const booking = (await requireData(owner.get<Booking[]>("/me/bookings"))).find(
    ({ event }) => event.city === city
  );
  if (!booking) throw new Error(`email ${email} has no booking in city ${city}`);
  return { ...booking, owner };
}

function openBooking(city: string, suffix: string) {
  const path = async (client: ApiClient) => `/bookings/${(await findBooking(client, city)).id}${suffix}`;
  return { role: "attendee", path } as const;
}

function openEventTool(city: string, tool: string, email?: string) {
  const path = async (client: ApiClient) =>
    `/manage/events/${(await findBooking(client, city, email)).eventId}/${tool}`;
  return { role: "staff", path } as const;
}

async function createCashBooking(client: UserClient) {
  const { eventId, roomOptionId } = await findBooking(client, "Cádiz");
  const { collaborators } = await requireData(client.get<EventDetail>(`/events/${eventId}`));
  const request = {
    roomOptionId,
    instalmentCount: 2,
    method: "cash",
    collaboratorId: collaborators[0]?.id
  } as const;
  return `/bookings/${(await requireData(client.createBooking(request))).id}`;
}

const FULL_OPTION_HOLDER = "elodie@rueda.test";

export const scenarios: Scenario[] = [
  { name: "rooms-to-match", ...openEventTool("Cádiz", "rooms") },
  {
    name: "roommate-picker",
    ...openEventTool("Cádiz", "rooms"),
    steps: (page) => pressButton(page, /^Roommate for Giulia/)
  },
  {
    name: "rooms-assigned",
    ...openEventTool("Benidorm", "rooms"),
    steps: (page) => page.getByText("Assigned").click()
  },
  {
    name: "room-number",
    ...openEventTool("Benidorm", "rooms"),
    async steps(page) {
      await page.getByText("Assigned").click();
      await pressButton(page, /Lucía/);
    }
  },
  { name: "my-room", ...openBooking("Benidorm", "") },
  {
    name: "change-booking",
    role: "staff",
    path: async (client) => `/manage/bookings/${(await findBooking(client, "Cádiz")).id}/change`,
    steps: (page) => fillField(page, "Discount", "50"),
    viewportHeight: 2_000
  },
  {
    name: "due-date",
    role: "staff",
    path: async (client) => `/manage/bookings/${(await findBooking(client, "Cádiz")).id}`,
    steps: (page) => pressButton(page, "Move a due date")
  },
  {
    name: "unpaid-bookings",
    ...openEventTool("Cádiz", "unpaid-bookings"),
    steps: (page) => page.getByRole("checkbox").last().click()
  },
  { name: "cash-booking", role: "newcomer", path: createCashBooking, viewportHeight: 1_100 },
  {
    name: "add-extras",
    ...openBooking("Cádiz", "/extras"),
    steps: (page) => page.getByText("L", { exact: true }).click()
  },
  { name: "transfer-form", ...openBooking("Cádiz", "/transfer") },
  { name: "transfer-list", ...openEventTool("Cádiz", "transfers") },
  { name: "transferred-receipts", ...openBooking("Cádiz", "/receipts") },
  {
    name: "waitlist-offer",
    role: "newcomer",
    path: async (client) => `/events/${(await findBooking(client, "Granada", FULL_OPTION_HOLDER)).eventId}`,
    viewportHeight: 1_250
  },
  { name: "waitlist-staff", ...openEventTool("Granada", "waitlist", FULL_OPTION_HOLDER) },
  {
    name: "offer-and-waitlist",
    role: "attendee",
    async path(client) {
      const { id, roomOptionId, owner } = await findBooking(client, "Granada", FULL_OPTION_HOLDER);
      await requireData(client.post(`/room-options/${roomOptionId}/waitlist-entries`));
      await requireData(
        owner.post(`/bookings/${id}/transfers`, { id: randomUUID(), email: client.user.email })
      );
      return "/bookings";
    }
  }
];
