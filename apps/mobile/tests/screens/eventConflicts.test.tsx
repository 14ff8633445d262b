import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { fixtures } from "../support/testApi";
import { waitForStoredEvent } from "../support/waitForStoredEvent";

test("shows the description that a colleague saved before Edit details was opened", async () => {
  const { event } = await fixtures.createEventFixture();
  await openEventTool(event, "/edit");
  await screen.findByText("Edit details");
  await fixtures.staff.patch(`/events/${event.id}`, { description: "With a live band." });

  await pressButton("Edit details");

  expect(await screen.findByDisplayValue("With a live band.")).toBeOnTheScreen();
});

test("keeps the typed description and stores nothing when a colleague saved another", async () => {
  const { event } = await fixtures.createEventFixture();
  await openEventTool(event, "/details");
  await fillField("Description", "My text");
  await fixtures.staff.patch(`/events/${event.id}`, { description: "Their text" });

  await pressButton("Save");

  expect(await screen.findByText(/Description: Their text/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("My text");
  expect((await fixtures.getEvent(event.id)).description).toBe("Their text");
});

test("reports a second concurrent change after a conflict", async () => {
  const { event, roomOption } = await fixtures.createEventFixture();
  await openEventTool(event, "/edit");
  await pressText("Single room");
  await fillField("Price per person", "350");
  await fixtures.staff.patch(`/room-options/${roomOption.id}`, { priceCents: 43_000 });
  await pressButton("Save");
  await screen.findByText(/Price per person: €430/);

  await fixtures.staff.patch(`/room-options/${roomOption.id}`, { priceCents: 48_000 });
  await pressButton("Save");

  await screen.findByRole("button", { name: "Save", disabled: false });
  expect(await screen.findByText(/Price per person: €480/)).toBeOnTheScreen();
});

test("keeps a colleague's price when an extra's stock is saved after a conflict", async () => {
  const { event, extra } = await fixtures.createEventFixture();
  await openEventTool(event, "/edit");
  await pressText("T-shirt");
  await fillField("Stock", "7");
  await fixtures.staff.patch(`/extras/${extra.id}`, { priceCents: 2_500 });

  await pressButton("Save");
  await screen.findByText(/Price: €25/);
  await pressButton("Save");

  await waitForStoredEvent(event, { extras: [{ priceCents: 2_500, stock: 7 }] });
});

test("stores one duplicate when the response is lost and the request is retried", async () => {
  const { event } = await fixtures.createEventFixture();
  await openEventTool(event);
  await pressText("Tools");
  await pressButton("Duplicate for the next edition");
  await fillField("Event name", "Retried edition");
  const stopIntercepting = network.interceptRoute(`POST /events/${event.id}/duplicate`, "drop-response");

  await pressButton("Create draft");
  await screen.findByRole("alert");
  stopIntercepting();
  await pressButton("Create draft");

  await screen.findByRole("button", { name: "Publish" });
  const { data: events } = await fixtures.staff.get("/events");
  expect(events.filter(({ name }) => name === "Retried edition")).toHaveLength(1);
});
