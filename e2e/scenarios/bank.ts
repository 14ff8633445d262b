import { requireData } from "@rueda/dev-api/client/ApiClient";
import { publishEvent } from "@rueda/dev-api/client/publishEvent";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Booking, PaymentMethod } from "@rueda/shared/schemas/bookings";
import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { pressButton, signIn } from "../support/pageSteps.ts";

const TIME_ZONE = "Europe/Madrid";
const today = getLocalDate(new Date(), TIME_ZONE);

/** A booking with a companion, a code and a seat, at a new event whose minimum first payment is €50. */
async function createGroupBooking(staff: UserClient, method: PaymentMethod) {
  const startDate = addDaysToDate(today, 120);
  const collaborator = await UserClient.signIn(staff.baseUrl, testLogins.collaborator);
  const event = await publishEvent(staff, {
    name: "Tarifa Salsa Weekend",
    city: "Tarifa",
    description: "Three days of salsa by the sea.",
    timeZone: TIME_ZONE,
    startDate,
    endDate: addDaysToDate(startDate, 2),
    lastDueDate: addDaysToDate(startDate, -7),
    maxInstalments: 3,
    minFirstPaymentCents: 5_000,
    whatsappNumber: "+34600100200",
    roomOptions: [{ type: "shared_double", priceCents: 19_900, capacity: 20 }],
    extras: [],
    collaboratorIds: [collaborator.id]
  });
  const code = { code: "YOEL10", percent: 10, collaboratorId: collaborator.id, commissionPercent: 15 };
  await requireData(staff.post(`/events/${event.id}/discount-codes`, code));
  const route = await requireData(
    staff.post<BusRoute>(`/events/${event.id}/bus-routes`, {
      name: "Madrid",
      seatCount: 46,
      priceCents: 4_000
    })
  );
  const stop = await requireData(
    staff.post<BusStop>(`/bus-routes/${route.id}/stops`, {
      name: "Atocha",
      lat: 40.4,
      lng: -3.7,
      time: `${startDate}T08:00:00Z`
    })
  );
  const roomOptionId = event.roomOptions[0]?.id ?? "";
  const email = `${crypto.randomUUID()}@rueda.test`;
  const attendee = await UserClient.signUp(staff.baseUrl, { name: "Rocío Vidal", email, language: "en" });
  const companionId = crypto.randomUUID();
  const companions = [{ id: companionId, name: "Bea Soler", roomOptionId, extras: [] }];
  const booking = await requireData(
    attendee.createBooking({
      roomOptionId,
      method,
      companions,
      instalmentCount: 3,
      discountCode: code.code,
      busStopIds: [stop.id]
    })
  );
  return { attendee, booking, companionId };
}

function openAsAttendee(method: PaymentMethod) {
  async function openBooking(page: Page, staff: UserClient) {
    const { attendee, booking } = await createGroupBooking(staff, method);
    await signIn(page, attendee.user.email);
    await page.goto(`/bookings/${booking.id}`);
    await page.getByText("Pay by transfer or Bizum").waitFor();
  }
  return { path: "/sign-in", steps: openBooking, viewportHeight: 1700 };
}

/** Opens the path that `getPath` builds for a reported booking that holds less than the minimum. */
function openShortTransfer(getPath = (booking: Booking) => `/manage/bookings/${booking.id}`) {
  async function createPath(staff: UserClient) {
    const { attendee, booking } = await createGroupBooking(staff, "bank_transfer");
    const payment = {
      id: crypto.randomUUID(),
      amountCents: 2_000,
      method: "bank_transfer",
      receivedDate: today
    };
    await attendee.post(`/bookings/${booking.id}/payment-report`);
    await staff.post(`/bookings/${booking.id}/bank-payments`, payment);
    return getPath(booking);
  }
  return { role: "staff", path: createPath } as const;
}

/** Opens `toolPath` below the dashboard, after the booker has paid for a companion whose booking is then cancelled. */
function openEventTool(toolPath: string) {
  async function createPath(staff: UserClient) {
    const { attendee, booking, companionId } = await createGroupBooking(staff, "card");
    await attendee.payByCard(companionId, 10_000);
    await staff.post(`/bookings/${companionId}/cancellation`);
    await attendee.post(`/bookings/${booking.id}/payment-report`);
    return `/manage/events/${booking.eventId}${toolPath}`;
  }
  return { role: "staff", path: createPath } as const;
}

export const scenarios: Scenario[] = [
  { name: "transfer", ...openAsAttendee("bank_transfer") },
  { name: "bizum", ...openAsAttendee("bizum") },
  { name: "group-card", ...openAsAttendee("card") },
  { name: "short-transfer", ...openShortTransfer(), viewportHeight: 1700 },
  { name: "organiser-settings", role: "staff", path: "/manage/organiser", viewportHeight: 1100 },
  {
    name: "record",
    ...openShortTransfer(),
    steps: (page) => pressButton(page, "Record a transfer or Bizum")
  },
  { name: "self-assignment", ...openShortTransfer(), steps: (page) => pressButton(page, "Record cash") },
  { name: "reviews", ...openShortTransfer(({ eventId }) => `/manage/events/${eventId}/payment-reviews`) },
  { name: "accounting", role: "staff", path: "/manage/accounting" },
  { name: "my-receipts", role: "attendee", path: "/receipts" },
  { name: "dashboard", ...openEventTool(""), viewportHeight: 1300 },
  { name: "commission", ...openEventTool("/cash-ledger") },
  { name: "refund-payer", ...openEventTool("/refunds") },
  { name: "exports", ...openEventTool("/exports") }
];
