import { screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { createPickedFile } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";
import { waitForStoredEvent } from "../support/waitForStoredEvent";

describe("event details", () => {
  test("lists a concurrent change, then saves only the edited field", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/details");
    await fillField("City", "Jerez");
    await fixtures.staff.patch(`/events/${event.id}`, { name: "Renamed meanwhile" });

    await pressButton("Save");
    await screen.findByText(/Event name: Renamed meanwhile/);
    await pressButton("Save");

    await waitForStoredEvent(event, { city: "Jerez", name: "Renamed meanwhile" });
  });

  test("finds a time zone by one of its cities", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/details");

    await pressButton(/^Time zone/);
    await fillField("Search", "tenerife");
    await pressText("Canary, Spain");
    await pressButton("Save");

    await waitForStoredEvent(event, { timeZone: "Atlantic/Canary" });
  });

  test("saves a cover photo", async () => {
    const { event } = await fixtures.createEventFixture();
    const { services } = await openEventTool(event, "/details");
    const content = readFileSync(require.resolve("../../assets/brand/icon.png"));
    const photo = createPickedFile("cover.png", "image/png", content);
    services.photoPicker.pickPhoto.mockResolvedValue({ status: "picked", photo });

    await pressButton("Add a cover photo");
    await screen.findByText("Change the cover photo");
    await pressButton("Save");

    await waitForStoredEvent(event, { coverPhotoUrl: expect.stringMatching(/^\/photos\//) });
  });

  test("reports a first day after the last day", async () => {
    const { event } = await fixtures.createEventFixture();
    const { services } = await openEventTool(event, "/details");

    await pressButton(/^First day/);
    await services.confirmDateTime("2099-01-01");
    await pressButton("Save");

    expect(await screen.findByText("The end can't be before the start.")).toBeOnTheScreen();
  });

  test("shows a failed save and keeps the input", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/details");
    network.interceptRoute(`PATCH /events/${event.id}`, { status: 500 });

    await fillField("City", "Jerez");
    await pressButton("Save");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText("City")).toHaveDisplayValue("Jerez");
  });

  test("asks before discarding a new event", async () => {
    await renderApp({ user: fixtures.staff, path: "/manage" });
    await pressButton("New event");
    await fillField("Event name", "Son de Otoño");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("inventory and collaborators", () => {
  test("names both numbers when capacity is below booked", async () => {
    const eventFixture = await fixtures.createEventFixture();
    await fixtures.createBookingFixture({ eventFixture });
    await fixtures.createBookingFixture({ eventFixture });
    await openEventTool(eventFixture.event, "/edit");

    await pressText("Single room");
    await fillField("Places", "1");
    await pressButton("Save");

    expect(await screen.findByText("Capacity can't be 1 with 2 already booked.")).toBeOnTheScreen();
  });

  test("adds an extra from a typed price and size list", async () => {
    const { event } = await fixtures.createEventFixture({ extras: [] });
    await openEventTool(event, "/edit");

    await pressButton("Add an extra");
    await fillField("Name", "Hoodie");
    await fillField("Price", "€ 38,5");
    await fillField("Sizes", "S/M,L ; One size, L,");
    await fillField("Stock", "25");
    await pressButton("Save");

    await waitForStoredEvent(event, {
      extras: [{ name: "Hoodie", priceCents: 3_850, sizes: ["S/M", "L", "One size"], stock: 25 }]
    });
  });

  test("keeps the stock that was sold while an extra's price was edited", async () => {
    const eventFixture = await fixtures.createEventFixture({ stock: 50 });
    const { event, extra } = eventFixture;
    await openEventTool(event, "/edit");
    await pressText("T-shirt");
    await fillField("Price", "25");
    await fixtures.createBookingFixture({ eventFixture, extras: [{ extraId: extra.id, size: "M", qty: 2 }] });

    await pressButton("Save");

    await waitForStoredEvent(event, { extras: [{ priceCents: 2_500, stock: 48 }] });
  });

  test("deletes an unsold extra", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/edit");

    await pressText("T-shirt");
    await pressButton("Delete from the event");
    await pressButton("Delete");

    await waitForStoredEvent(event, { extras: [] });
  });

  test("makes an attendee a collaborator of the event", async () => {
    const { event } = await fixtures.createEventFixture({ collaboratorIds: [] });
    await fixtures.createUser({ name: "Dayamí Núñez" });
    await openEventTool(event, "/edit");

    await pressButton("Add a collaborator");
    await fillField("Name, phone or e-mail", "nunez");
    await pressText("Dayamí Núñez");
    await pressButton("Add");

    expect(await screen.findByRole("button", { name: "Remove Dayamí Núñez" })).toBeOnTheScreen();
  });

  test("removes a collaborator", async () => {
    const { event, collaborator } = await fixtures.createEventFixture();
    await openEventTool(event, "/edit");

    await pressButton(`Remove ${collaborator.user.name}`);
    await pressButton("Remove");

    await waitForStoredEvent(event, { collaborators: [] });
  });
});

describe("publication", () => {
  test("lists what a draft is missing", async () => {
    const { event } = await fixtures.createEventFixture({
      status: "draft",
      description: "",
      roomOptions: []
    });
    await openEventTool(event, "/edit");

    await pressButton("Publish");

    expect(await screen.findByText("Write one in the event's details.")).toBeOnTheScreen();
    expect(screen.getByText("Add a room or an event pass.")).toBeOnTheScreen();
  });

  test("warns when there is neither a gateway nor a collaborator", async () => {
    const { event } = await fixtures.createEventFixture({ status: "draft", collaboratorIds: [] });
    const { data: config } = await fixtures.anonymous.get("/config");
    config.features.cardPayments = false;
    network.interceptRoute("GET /config", { status: 200, body: { data: config } });
    await openEventTool(event, "/edit");

    await pressButton("Publish");

    expect(await screen.findByText("Nobody could pay yet")).toBeOnTheScreen();
  });

  test("warns when the first day has passed", async () => {
    const { event } = await fixtures.createEventFixture({ status: "draft", startDate: "2020-03-06" });
    await openEventTool(event, "/edit");

    await pressButton("Publish");

    expect(await screen.findByText(/Sales end when the event starts/)).toBeOnTheScreen();
  });

  test.each([
    { action: "Close sales", status: "open", expectedStatus: "closed" },
    { action: "Reopen sales", status: "closed", expectedStatus: "open" },
    { action: "Unpublish", status: "open", expectedStatus: "draft" }
  ])("$action sets the status to $expectedStatus", async ({ action, status, expectedStatus }) => {
    const { event } = await fixtures.createEventFixture({ status });
    await openEventTool(event);

    await pressText("Tools");
    await pressButton(action);
    await pressButton("Confirm");

    await waitForStoredEvent(event, { status: expectedStatus });
  });

  test("opens a duplicate as a draft with nothing booked", async () => {
    const { event } = await fixtures.createBookingFixture();
    await openEventTool(event);

    await pressText("Tools");
    await pressButton("Duplicate for the next edition");
    await pressButton("Create draft");

    expect(await screen.findByText("0 of 50 booked")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Publish" })).toBeOnTheScreen();
  });
});

describe("roles", () => {
  async function saveRole(user, roleDescription: RegExp) {
    await renderApp({ user: fixtures.staff, path: "/manage/users" });
    await fillField("Name, phone or e-mail", user.email);
    await pressText(user.email);
    await pressText(roleDescription);
    await pressButton("Save role");
  }

  test("grants a role", async () => {
    const { user } = await fixtures.createUser({ name: "Osmel Reyes" });

    await saveRole(user, /Also collects cash/);

    expect(await screen.findByRole("button", { name: /Osmel Reyes.*Collaborator/ })).toBeOnTheScreen();
  });

  test("explains why the last staff account cannot be demoted", async () => {
    await saveRole(fixtures.staff.user, /Books and attends/);

    expect(await screen.findByRole("alert")).toHaveTextContent(/staff/);
  });
});
