import { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton, signIn } from "../support/pageSteps.ts";

async function getBookingPath(client: UserClient) {
  const { data: bookings } = await client.get<Booking[]>("/me/bookings");
  return `/bookings/${bookings.find((booking) => booking.status === "confirmed")?.id}`;
}

/** Without `outcome`, the checkout is closed unused. */
async function payByCard(page: Page, client: UserClient, outcome?: string) {
  const checkoutOpened = page.waitForEvent("popup");
  await fillField(page, "Pay amount", "50");
  await pressButton(page, "Pay");
  const checkout = await checkoutOpened;
  if (outcome) await client.post(`/dev/payments/${checkout.url().split("/").at(-1)}`, { outcome });
  await checkout.close();
  await page.getByText("Waiting for the secure payment service").waitFor({ state: "detached" });
}

/** Uses a new account, so that the test logins keep their bookings. */
async function openNewBooking(page: Page, staff: UserClient, status: "pending" | "cancelled") {
  const email = `${crypto.randomUUID()}@rueda.test`;
  const attendee = await UserClient.signUp(staff.baseUrl, { name: "Rocío Vidal", email, language: "en" });
  const { data: events } = await attendee.get<EventDetail[]>("/events");
  const { data: event } = await attendee.get<EventDetail>(`/events/${events.at(-1)?.id}`);
  const { data: booking } = await attendee.createBooking({
    roomOptionId: event.roomOptions[0]?.id ?? "",
    method: "cash",
    collaboratorId: event.collaborators[0]?.id
  });
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);
  if (status === "cancelled") await staff.post(`/bookings/${booking.id}/cancellation-approval`);
  await signIn(page, email);
  await page.goto(`/bookings/${booking.id}`);
  await page.getByText("Summary").waitFor();
}

async function enterCashAmount(page: Page) {
  await pressButton(page, /Javier/);
  await fillField(page, "Cash received", "100");
}

async function reviewCashAmount(page: Page) {
  await enterCashAmount(page);
  await pressButton(page, "Continue");
}

const myBooking = { role: "attendee", path: getBookingPath } as const;
const cash = { role: "collaborator", path: "/cash" } as const;

export const scenarios: Scenario[] = [
  { name: "my-booking", ...myBooking },
  { name: "pay-failed", ...myBooking, steps: (page, client) => payByCard(page, client, "fail") },
  { name: "pay-checking", ...myBooking, steps: (page, client) => payByCard(page, client) },
  { name: "pay-succeeded", ...myBooking, steps: (page, client) => payByCard(page, client, "succeed") },
  { name: "my-booking-full", ...myBooking, viewportHeight: 1900 },
  { name: "cancel", ...myBooking, steps: (page) => pressButton(page, "Cancel") },
  { name: "offline", ...myBooking, steps: (page) => page.context().setOffline(true) },
  { name: "pending", path: "/sign-in", steps: (page, staff) => openNewBooking(page, staff, "pending") },
  { name: "cancelled", path: "/sign-in", steps: (page, staff) => openNewBooking(page, staff, "cancelled") },
  { name: "cash", ...cash },
  { name: "cash-amount", ...cash, steps: enterCashAmount },
  { name: "cash-review", ...cash, steps: reviewCashAmount },
  {
    name: "cash-receipt",
    ...cash,
    async steps(page) {
      await reviewCashAmount(page);
      await pressButton(page, "Confirm €100.00");
    }
  }
];
