import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { Booking } from "@rueda/shared/schemas/bookings";

import type { Scenario } from "../screenshots/Scenario.ts";

const announcement = {
  title: "Friday's social moves to the terrace",
  body: "The forecast is clear, so we dance outside from 22:30. Bring a jacket for the early hours and shoes that can handle stone. The bar by the pool stays open until the last song, and the main hall is free for practice all night."
};

async function fillInbox(attendee: UserClient): Promise<string> {
  const staff = await UserClient.signIn(attendee.baseUrl, testLogins.staff);
  const collaborator = await UserClient.signIn(attendee.baseUrl, testLogins.collaborator);
  const { data: bookings } = await attendee.get<Booking[]>("/me/bookings");

  for (const booking of bookings.filter(({ event }) => event.status === "open").slice(0, 1)) {
    await collaborator.createCashPayment(booking.id, { amountCents: 2_000 });
    await attendee.post("/me/notifications/read", {});
    await staff.post(`/events/${booking.event.id}/announcements`, announcement);
  }
  return "/inbox";
}

export const scenarios: Scenario[] = [
  { name: "inbox", role: "attendee", path: fillInbox },
  {
    name: "announcement",
    role: "attendee",
    path: "/inbox",
    steps: (page) => page.getByText(announcement.title).click()
  },
  { name: "empty", role: "newcomer", path: "/inbox" }
];
