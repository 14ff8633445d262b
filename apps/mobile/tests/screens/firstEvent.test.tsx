// In its own file, because it needs a database that holds nothing but the first staff account.
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { screen } from "@testing-library/react-native";

import { viewControls } from "../support/fakeDeviceServices/fakeViews";
import { fillField, pressButton, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function pickDate(label: RegExp, date: string) {
  await pressButton(label);
  await viewControls.confirmDateTime(date);
}

async function createDraft() {
  const startDate = addDaysToDate(getLocalDate(new Date(), "Europe/Madrid"), 120);
  await pressButton("New event");
  await fillField("Event name", "Son de Otoño");
  await fillField("City", "Almería");
  await fillField("Description", "Three days of son and casino.");
  await fillField("WhatsApp number", "600 10 02 00");
  await pickDate(/^First day/, startDate);
  await pickDate(/^Last day/, addDaysToDate(startDate, 2));
  await pickDate(/^Last due date/, addDaysToDate(startDate, -7));
  await pressButton("Create draft");
}

async function addSingleRoom() {
  await pressButton("Add a room or pass");
  await fillField("Price per person", "249,50");
  await fillField("Places", "10");
  await pressButton("Save");
  await screen.findByText("0 of 10 booked");
}

async function bookAsNewAttendee() {
  const { services } = await renderApp({ user: await fixtures.createUser() });
  services.checkoutBrowser.openCheckout.mockImplementation(async (checkoutUrl) => {
    await fixtures.anonymous.post(`/dev/payments/${checkoutUrl.split("/").at(-1)}`, { outcome: "succeed" });
  });
  await pressText("Son de Otoño");
  await pressText("Single room");
  await pressButton(/^Book/);
  await pressButton("Book and pay €249.50");
}

test("publishes an event on an empty database, which a new attendee then books", async () => {
  await renderApp({ user: fixtures.staff, path: "/manage" });
  await screen.findByText("Plan your first weekend");

  await createDraft();
  await addSingleRoom();
  await pressButton("Publish");
  await pressButton("Publish and open sales");
  await screen.findByText("Places sold");
  await bookAsNewAttendee();

  expect(await screen.findByText("You paid €249.50")).toBeOnTheScreen();
});
