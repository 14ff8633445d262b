import { randomUUID } from "node:crypto";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { publishEvent } from "@rueda/dev-api/client/publishEvent";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BusRoute } from "@rueda/shared/schemas/bus";
import { once } from "es-toolkit";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

/** An event that uses every addition to the booking form. */
const publishFullEvent = once(async ({ baseUrl }: UserClient) => {
  const staff = await UserClient.signIn(baseUrl, testLogins.staff);
  const collaborator = await UserClient.signIn(baseUrl, testLogins.collaborator);
  const timeZone = "Europe/Madrid";
  const startDate = addDaysToDate(getLocalDate(new Date(), timeZone), 300);
  const priceSteps = [{ startDate: addDaysToDate(startDate, -200), priceCents: 19_900 }];
  const event = await publishEvent(staff, {
    name: "Timba en Benidorm",
    city: "Benidorm",
    description: "Three nights of timba on the beach.",
    timeZone,
    startDate,
    endDate: addDaysToDate(startDate, 2),
    lastDueDate: addDaysToDate(startDate, -7),
    maxInstalments: 3,
    minFirstPaymentCents: 5_000,
    asksDanceRole: true,
    conditions: "Cancel up to 30 days before the event for a full refund. After that we keep €50 per person.",
    whatsappNumber: "+34600100200",
    roomOptions: [
      { type: "shared_double", name: "Sea-view double", priceCents: 17_900, priceSteps, capacity: 40 },
      {
        type: "pass",
        name: "Full pass",
        description: "Every workshop and party",
        priceCents: 9_900,
        capacity: 80
      },
      { type: "pass", name: "Artist pass", saleStatus: "staff_only", priceCents: 0, capacity: 20 }
    ],
    extras: [{ name: "Extra night", priceCents: 5_500, sizes: [], stock: 20, requiresBed: true }],
    collaboratorIds: [collaborator.id]
  });

  await requireData(staff.post(`/events/${event.id}/discount-codes`, { code: "TIMBA10", percent: 10 }));
  await requireData(staff.post(`/events/${event.id}/questions`, { preset: "diet" }));
  const route = await requireData(
    staff.post<BusRoute>(`/events/${event.id}/bus-routes`, {
      name: "Madrid",
      seatCount: 46,
      priceCents: 3_500
    })
  );
  const stop = { name: "Atocha", lat: 40.406, lng: -3.69, time: `${startDate}T07:00:00.000Z` };
  await requireData(staff.post(`/bus-routes/${route.id}/stops`, stop));
  return event;
});

const bookCouple = once(async (client: UserClient) => {
  const attendee = await UserClient.signIn(client.baseUrl, testLogins.attendee);
  const { roomOptions, conditions } = await publishFullEvent(client);
  const choices = { roomOptionId: roomOptions[0]?.id ?? "", danceRole: "both" } as const;
  const companion = { id: randomUUID(), name: "Luis Pérez Montenegro", ...choices, extras: [] };
  const request = { ...choices, companions: [companion], instalmentCount: 3, discountCode: "TIMBA10" };
  const { id } = await requireData(attendee.createBooking({ ...request, acceptedConditions: conditions }));
  for (const bookingId of [id, companion.id]) await attendee.payByCard(bookingId, 6_000);
  return { bookingId: id, companionBookingId: companion.id };
});

async function enterCompanion(page: Page) {
  await page.getByRole("radio", { name: "Sea-view double" }).click();
  await pressButton(page, "Add a companion");
  await fillField(page, "Full name", "Luis Pérez Montenegro");
}

async function fillItemsStep(page: Page) {
  await enterCompanion(page);
  await pressButton(page, "Add");
}

async function fillDetailsStep(page: Page) {
  await fillItemsStep(page);
  await pressButton(page, "Continue");
  await page.getByText("Follower", { exact: true }).first().click();
  await page.getByText("Leader", { exact: true }).last().click();
}

async function fillBusStep(page: Page) {
  await fillDetailsStep(page);
  await pressButton(page, "Continue");
  await page.getByRole("button", { name: "Boarding stop: Madrid" }).first().click();
  await page.getByRole("radio", { name: "Atocha" }).click();
}

async function fillPaymentStep(page: Page) {
  await fillBusStep(page);
  await pressButton(page, "Continue");
  await pressButton(page, "2 instalments");
}

const form = {
  role: "newcomer",
  path: async (client: UserClient) => `/events/${(await publishFullEvent(client)).id}/book?code=TIMBA10`
} as const;

const getAddBookingPath = async (client: UserClient) =>
  `/manage/events/${(await publishFullEvent(client)).id}/add-booking`;

export const scenarios: Scenario[] = [
  { name: "companion", ...form, steps: enterCompanion },
  { name: "step-items", ...form, steps: fillItemsStep, viewportHeight: 1500 },
  { name: "step-details", ...form, steps: fillDetailsStep, viewportHeight: 1100 },
  { name: "step-bus", ...form, steps: fillBusStep },
  { name: "step-payment", ...form, steps: fillPaymentStep, viewportHeight: 1300 },
  {
    name: "step-review",
    ...form,
    viewportHeight: 1100,
    async steps(page) {
      await fillPaymentStep(page);
      await pressButton(page, "Continue");
      await pressButton(page, /^Book and pay/);
    }
  },
  {
    name: "own-booking",
    role: "attendee",
    path: async (client) => `/bookings/${(await bookCouple(client)).bookingId}`,
    viewportHeight: 2100
  },
  {
    name: "companion-booking",
    role: "attendee",
    path: async (client) => `/bookings/${(await bookCouple(client)).companionBookingId}`,
    viewportHeight: 2100
  },
  {
    name: "staff-detail",
    role: "staff",
    path: async (client) => `/manage/bookings/${(await bookCouple(client)).companionBookingId}`,
    viewportHeight: 1500
  },
  {
    name: "add-booking",
    role: "staff",
    path: getAddBookingPath,
    viewportHeight: 2700,
    async steps(page) {
      await fillField(page, "Full name", "Luis Pérez Montenegro");
      await fillField(page, "Cash received now", "50");
    }
  },
  {
    name: "added-booking",
    role: "collaborator",
    path: getAddBookingPath,
    viewportHeight: 1300,
    async steps(page) {
      await fillField(page, "Full name", "Marta Ruiz");
      await fillField(page, "Cash received now", "50");
      await pressButton(page, /^Add and record/);
      await page.getByText("€50 of €179 paid").waitFor();
    }
  },
  {
    name: "qr",
    role: "attendee",
    path: async (client) => `/bookings/${(await bookCouple(client)).bookingId}/qr`
  }
];
