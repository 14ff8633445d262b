import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressText, setSwitch } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { createSalesFixture } from "../support/salesFixture";
import { fixtures } from "../support/testApi";

async function previewMessage() {
  await fillField("Title", "Your balance");
  await fillField("Message", "Please pay by Friday.");
  await pressButton("Preview");
  await screen.findByText("Send this announcement?");
}

async function listAnnouncements(event) {
  return (await fixtures.staff.get(`/events/${event.id}/announcements`)).data;
}

test("messages the buyers of an extra from the booking list", async () => {
  const eventFixture = await createSalesFixture();
  const { event, extra } = eventFixture;
  await fixtures.createBookingFixture({ eventFixture, extras: [{ extraId: extra.id, size: "M", qty: 1 }] });
  await openEventTool(event, "/bookings");
  await pressButton("Extra");
  await pressText("T-shirt");

  await pressButton("Message this person");
  await previewMessage();
  await pressButton("Send now");

  await screen.findByText("Announcement sent");
  expect(await listAnnouncements(event)).toMatchObject([
    { audience: { extraId: extra.id }, recipientCount: 1 }
  ]);
});

test("e-mail adds an attendee without the app to the recipients", async () => {
  const { event, roomOption } = await createSalesFixture();
  const attendee = { name: "Bea Soler", email: "bea@rueda.test" };
  await fixtures.staff.createBooking({ roomOptionId: roomOption.id, method: "cash", attendee });
  await openEventTool(event, "/bookings?filter=outstanding");
  await pressButton("Message these 2");
  await screen.findByText("1 person doesn't have the app and won't get it");

  await setSwitch("Also send by e-mail", true);
  await screen.findByText("2 by e-mail");
  await previewMessage();
  await pressButton("Send now");

  await screen.findByText("Announcement sent");
  expect(await listAnnouncements(event)).toMatchObject([{ isEmailed: true, recipientCount: 2 }]);
});

test("asks again when the recipient count changes after the preview", async () => {
  const eventFixture = await createSalesFixture();
  await openEventTool(eventFixture.event, "/bookings?filter=outstanding");
  await pressButton("Message this person");
  await previewMessage();
  await fixtures.createBookingFixture({ eventFixture });

  await pressButton("Send now");
  await screen.findByText(/^Not sent: the number of recipients changed from 1 to 2/);
  await pressButton("Send now");

  await screen.findByText("Announcement sent");
  expect(await listAnnouncements(eventFixture.event)).toMatchObject([{ recipientCount: 2 }]);
});

test("a cancellation request in the staff inbox opens the decision", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 10_000 });
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);
  await renderApp({ user: fixtures.staff, path: "/inbox" });

  await pressText("Cancellation request");

  expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen();
});
