import { requireData } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton, signIn } from "../support/pageSteps.ts";
import { findEventId, OPEN_EVENT } from "./manage.ts";

async function getBookingPath(client: UserClient) {
  const { data: bookings } = await client.get<Booking[]>("/me/bookings");
  return `/bookings/${bookings.find(({ event }) => event.name === OPEN_EVENT)?.id}`;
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
async function createNewBooking(staff: UserClient) {
  const email = `${crypto.randomUUID()}@rueda.test`;
  const attendee = await UserClient.signUp(staff.baseUrl, { name: "Rocío Vidal", email, language: "en" });
  const event = await requireData(
    attendee.get<EventDetail>(`/events/${await findEventId(staff, OPEN_EVENT)}`)
  );
  const booking = await requireData(
    attendee.createBooking({
      roomOptionId: event.roomOptions.find(({ type }) => type === "shared_double")?.id ?? "",
      method: "cash",
      collaboratorId: event.collaborators[0]?.id
    })
  );
  return { attendee, booking };
}

async function createCancellationRequest(staff: UserClient) {
  const { attendee, booking } = await createNewBooking(staff);
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);
  return { attendee, booking };
}

/** €59 paid, of which €20 is refunded and €30 retained. */
async function createCancelledBooking(staff: UserClient) {
  const { attendee, booking } = await createNewBooking(staff);
  const path = `/bookings/${booking.id}`;
  await attendee.payByCard(booking.id, 5_900);
  await staff.post(`${path}/cancellation`);
  await staff.post(`${path}/refunds`, { id: crypto.randomUUID(), amountCents: 2_000 });
  await staff.post(`${path}/retained-amounts`, {
    id: crypto.randomUUID(),
    amountCents: 3_000,
    note: "Cancellation fee"
  });
  return { attendee, booking };
}

async function createProcessingPayment(staff: UserClient) {
  const { attendee, booking } = await createNewBooking(staff);
  await attendee.payByCard(booking.id, 5_000, "stay-processing");
  return { attendee, booking };
}

async function createOverpaidTransfer(staff: UserClient) {
  const { attendee, booking } = await createNewBooking(staff);
  const id = crypto.randomUUID();
  const recipient = await UserClient.signUp(staff.baseUrl, { name: "Bea Soler", email: `${id}@rueda.test` });
  await attendee.payByCard(booking.id, booking.totalCents);
  await staff.patch(`/bookings/${booking.id}`, { discountCents: 2_525, note: "Volunteer" });
  await attendee.post(`/bookings/${booking.id}/transfers`, { id, email: recipient.user.email });
  await recipient.patch(`/transfers/${id}`, { state: "accepted" });
  return { attendee, booking };
}

function openAsAttendee(createBooking: typeof createNewBooking) {
  async function openBooking(page: Page, staff: UserClient) {
    const { attendee, booking } = await createBooking(staff);
    await signIn(page, attendee.user.email);
    await page.goto(`/bookings/${booking.id}`);
    await page.getByText("Summary").waitFor();
  }
  return { path: "/sign-in", steps: openBooking };
}

/** Opens the booking, or `eventToolPath` below its event's dashboard. */
function openAsStaff(createBooking: typeof createNewBooking, eventToolPath?: string) {
  async function getPath(staff: UserClient) {
    const { id, eventId } = (await createBooking(staff)).booking;
    return eventToolPath === undefined
      ? `/manage/bookings/${id}`
      : `/manage/events/${eventId}${eventToolPath}`;
  }
  return { role: "staff", path: getPath } as const;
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
  { name: "pending", ...openAsAttendee(createCancellationRequest) },
  { name: "cancelled", ...openAsAttendee(createCancelledBooking) },
  { name: "overpaid", ...openAsAttendee(createOverpaidTransfer) },
  { name: "processing", ...openAsAttendee(createProcessingPayment) },
  { name: "staff-processing", ...openAsStaff(createProcessingPayment) },
  {
    name: "staff-resolution",
    ...openAsStaff(createProcessingPayment),
    steps: (page) => pressButton(page, "Resolve the payment")
  },
  { name: "staff-refunds", ...openAsStaff(createCancelledBooking), viewportHeight: 1300 },
  {
    name: "staff-retain",
    ...openAsStaff(createCancelledBooking),
    steps: (page) => pressButton(page, "Retain")
  },
  { name: "refund-list", ...openAsStaff(createCancelledBooking, "/refunds") },
  { name: "dashboard-retained", ...openAsStaff(createCancelledBooking, "") },
  { name: "transfer-refund-due", ...openAsStaff(createOverpaidTransfer, "/transfers") },
  { name: "cash-account", ...cash, steps: (page) => pressButton(page, /You hold/) },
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
