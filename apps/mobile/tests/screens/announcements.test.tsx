import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { createSalesFixture } from "../support/salesFixture";
import { fixtures } from "../support/testApi";

async function previewAnnouncement(event) {
  await openEventTool(event, "/announcements");
  await pressButton("New announcement");
  await fillField("Title", "Room change");
  await fillField("Message", "Rumba moves to the terrace.");
  await pressButton("Preview");
}

test("shows the recipient count before sending", async () => {
  const { event } = await createSalesFixture();
  await openEventTool(event, "/announcements");

  await pressButton("New announcement");

  expect(await screen.findByText("2 recipients")).toBeOnTheScreen();
});

test("lists a sent announcement", async () => {
  const { event } = await fixtures.createBookingFixture();
  await previewAnnouncement(event);

  await pressButton("Send now");

  expect(await screen.findByText(/· 1 recipient$/)).toBeOnTheScreen();
});

test("notifies once when a lost response is retried", async () => {
  const { event, attendee } = await fixtures.createBookingFixture();
  await previewAnnouncement(event);
  const restoreRoute = network.interceptRoute(`POST /events/${event.id}/announcements`, "drop-response");
  await pressButton("Send now");
  await screen.findByRole("alert");
  restoreRoute();

  await pressButton("Send now");

  await screen.findByText("Announcement sent");
  expect((await attendee.get("/me/notifications")).data).toMatchObject([{ title: "Room change" }]);
});
