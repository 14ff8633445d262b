import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText, setSwitch } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** A confirmed booking for an event that ended `dayCount` days ago, and that Jonas Weber also attended. */
async function createFinishedBooking(dayCount: number) {
  const eventFixture = await fixtures.createEventFixture();
  const fixture = await fixtures.createConfirmedAttendee(eventFixture);
  await fixtures.createConfirmedAttendee(eventFixture, { name: "Jonas Weber", listed: true });
  const { id, timeZone } = eventFixture.event;
  const endDate = addDaysToDate(getLocalDate(new Date(), timeZone), -dayCount);
  await fixtures.staff.patch(`/events/${id}`, { startDate: endDate, endDate, lastDueDate: endDate });
  return fixture;
}

async function isSubscribed(user) {
  return (await user.get("/me")).data.isSubscribedToNewEvents;
}

test("My booking opens People on the 14th day", async () => {
  const { attendee, booking } = await createFinishedBooking(14);
  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  await pressText("People");

  expect(await screen.findByText("Jonas Weber")).toBeOnTheScreen();
});

test("My booking has no link to People on the 15th day", async () => {
  const { attendee, booking } = await createFinishedBooking(15);

  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  await screen.findByText("Event chat");
  expect(screen.queryByText("People")).toBeNull();
});

test("an old link to People says that the list has closed", async () => {
  const { attendee, event } = await createFinishedBooking(15);

  await renderApp({ user: attendee, path: `/events/${event.id}/people` });

  expect(await screen.findByText("This list has closed")).toBeOnTheScreen();
});

test("a finished booking offers the subscription to new events", async () => {
  const { attendee, booking } = await createFinishedBooking(1);
  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  await pressButton("Let me know");

  await screen.findByText(/^We'll let you know/);
  expect(await isSubscribed(attendee)).toBe(true);
});

test("Profile ends the subscription", async () => {
  const user = await fixtures.createUser();
  user.user = (await user.patch("/me", { isSubscribedToNewEvents: true })).data;
  await renderApp({ user, path: "/profile" });
  await screen.findByRole("switch", { name: "Hear about new events", checked: true });

  await setSwitch("Hear about new events", false);

  await waitFor(async () => expect(await isSubscribed(user)).toBe(false));
});
