import { screen } from "@testing-library/react-native";

import { createPickedFile } from "../support/fakeDeviceServices";
import { pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const buildFile = (lines) => ["Nombre;Móvil;Opción;Precio;Pagado", ...lines].join("\r\n");

async function previewLines(event, lines) {
  const { services } = await renderApp({
    user: fixtures.staff,
    path: `/manage/events/${event.id}/booking-import`
  });
  services.documentPicker.pickDocument.mockResolvedValue(
    createPickedFile("reservas.csv", "text/csv", buildFile(lines))
  );
  await pressButton("Choose a file");
}

async function countBookedBeds(event) {
  return (await fixtures.getEvent(event.id)).roomOptions[0].booked;
}

test("imports a file after its unknown option is mapped once", async () => {
  const { event } = await fixtures.createEventFixture();
  await previewLines(event, ["Eva Gil;;Suite;179;60,50", "Pau Soler;;SUITE;;"]);

  await pressButton(/“Suite”/);
  await pressText("Single room");
  expect(await screen.findByText("€479.00")).toBeOnTheScreen();
  await pressButton("Import 2 bookings");

  expect(await screen.findByText("Bookings imported")).toBeOnTheScreen();
  expect(await countBookedBeds(event)).toBe(2);
});

test("names the option that lacks places", async () => {
  const { event } = await fixtures.createEventFixture({ capacity: 1 });

  await previewLines(event, ["Eva Gil;;Individual;;", "Pau Soler;;Individual;;"]);

  expect(await screen.findByText(/Places needed: 2\. Free: 1\./)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Not enough places" })).toBeDisabled();
});

test("books a confirmed namesake once, although the first response is lost", async () => {
  const { event } = await fixtures.createEventFixture();
  const importPath = `/events/${event.id}/bookings/import`;
  await fixtures.staff.uploadFile(importPath, buildFile(["Eva Gil;;Individual;;"]), "reservas.csv");
  await previewLines(event, ["Eva Gil;600000002;Individual;;"]);
  await pressText("Someone else");

  const stopIntercepting = network.interceptRoute(`POST ${importPath}`, "drop-response");
  await pressButton("Import 1 booking");
  await screen.findByRole("alert");
  stopIntercepting();
  await pressButton("Import 1 booking");

  expect(await screen.findByText("Bookings imported")).toBeOnTheScreen();
  expect(await countBookedBeds(event)).toBe(2);
});
