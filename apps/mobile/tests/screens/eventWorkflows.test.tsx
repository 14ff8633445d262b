import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";
import { waitForStoredEvent } from "../support/waitForStoredEvent";

const NOTE = "The hotel has flooded.";

test("previews a move before saving it", async () => {
  const { event } = await fixtures.createBookingFixture({ instalmentCount: 4, paidCents: 7_500 });
  const [start, end] = [`${event.startDate}T10:00:00Z`, `${event.startDate}T11:00:00Z`];
  await fixtures.staff.post(`/events/${event.id}/programme`, { title: "Son", room: "Hall", start, end });
  const { services } = await openEventTool(event, "/details");
  const datesByLabel = {
    "First day": event.startDate,
    "Last day": event.endDate,
    "Last due date": event.lastDueDate
  };
  for (const [label, date] of Object.entries(datesByLabel)) {
    await pressButton(new RegExp(`^${label}`));
    await services.confirmDateTime(addDaysToDate(date, -126));
  }

  await pressButton("Save");

  expect(await screen.findByText("126 days earlier, at the same local time")).toBeOnTheScreen();
  expect(screen.getByText("1 booking pays earlier")).toBeOnTheScreen();
  expect((await fixtures.getEvent(event.id)).startDate).toBe(event.startDate);

  await pressButton("Save these changes");

  await waitForStoredEvent(event, { startDate: addDaysToDate(event.startDate, -126) });
});

test("cancels an event and lists its refunds on the dashboard", async () => {
  const { event } = await fixtures.createBookingFixture({ paidCents: 10_000 });
  await openEventTool(event);

  await pressText("Tools");
  await pressButton("Cancel event");
  await fillField("Message to dancers", NOTE);
  await pressButton("Cancel the event for everyone");
  await screen.findByText("Event cancelled");
  await pressText("Overview");

  expect(await screen.findByText("€100 to refund")).toBeOnTheScreen();
});

test("shows the cancellation note on the attendee's booking", async () => {
  const { event, attendee, booking } = await fixtures.createBookingFixture();
  await fixtures.staff.post(`/events/${event.id}/cancellation`, { note: NOTE });

  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test("deletes a draft and returns to Manage", async () => {
  const { event } = await fixtures.createEventFixture({ status: "draft" });
  await openEventTool(event);

  await pressText("Tools");
  await pressButton("Delete draft");
  await pressButton("Delete");

  await screen.findByRole("button", { name: "New event" });
  expect((await fixtures.staff.get(`/events/${event.id}`)).status).toBe(404);
});

test("lets the holder of a bed open the booking form after sales close", async () => {
  const eventFixture = await fixtures.createEventFixture({ capacity: 1 });
  const { event, roomOption } = await fixtures.createBookingFixture({ eventFixture });
  const user = await fixtures.createUser();
  await user.post(`/room-options/${roomOption.id}/waitlist-entries`);
  await fixtures.staff.patch(`/room-options/${roomOption.id}`, { capacity: 2 });
  await fixtures.staff.patch(`/events/${event.id}`, { status: "closed" });
  await renderApp({ user, path: `/events/${event.id}` });

  await pressButton("Book now");

  expect(await screen.findByRole("button", { name: /^Book and pay/, disabled: false })).toBeOnTheScreen();
});
