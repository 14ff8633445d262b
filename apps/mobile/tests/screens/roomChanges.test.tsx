import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { fixtures } from "../support/testApi";

async function createGuests(...names: string[]) {
  const eventFixture = await fixtures.createEventFixture({
    roomOptions: [{ type: "shared_double", priceCents: 20_000, capacity: 10 }]
  });
  const guests = [];
  for (const name of names) {
    guests.push(
      await fixtures.createBookingFixture({ eventFixture, attendee: await fixtures.createUser({ name }) })
    );
  }
  return guests;
}

function setRoomNumber({ booking }, roomNumber: string) {
  return fixtures.staff.put(`/bookings/${booking.id}/room-number`, { roomNumber });
}

test("asks which room to keep when both dancers have one", async () => {
  const [ana, bea] = await createGuests("Ana García", "Bea Soler");
  await setRoomNumber(ana, "101");
  await setRoomNumber(bea, "202");
  await openEventTool(ana.event, "/rooms");

  await pressButton("Roommate for Ana García");
  await pressButton(/Bea Soler.*Room 202/);
  await pressText("Ana García leaves room 101");
  await pressButton("Pair in room 202");

  await waitFor(async () => {
    const { data } = await ana.attendee.get(`/bookings/${ana.booking.id}/room-assignment`);
    expect(data).toMatchObject({ roomNumber: "202", roommateName: "Bea Soler" });
  });
});

test("shows the room number that a colleague saved first", async () => {
  const [ana] = await createGuests("Ana García");
  await openEventTool(ana.event, "/rooms");
  await pressButton("Room for Ana García");
  await fillField("Room number", "101");
  await setRoomNumber(ana, "202");

  await pressButton("Save");

  expect(await screen.findByText(/Room number: 202/)).toBeOnTheScreen();
});

test("finds by its number a room outside the selected filter", async () => {
  const guest = await fixtures.createBookingFixture();
  await setRoomNumber(guest, "714");
  await openEventTool(guest.event, "/rooms");
  await screen.findByText("Nobody needs a roommate");

  await fillField("Search by name or room", "714");

  expect(await screen.findByText("Ana García")).toBeOnTheScreen();
});

test("loads the next page of the roommate picker", async () => {
  const [{ event }] = await createGuests("Ana García", "Bea Soler", "Carla Ruiz");
  const path = `/events/${event.id}/room-guests`;
  const { data, nextCursor } = await fixtures.staff.get(`${path}?limit=2`);
  await openEventTool(event, "/rooms");
  await screen.findByText("Carla Ruiz");
  const stopIntercepting = network.interceptRoute(`GET ${path}`, { status: 200, body: { data, nextCursor } });

  await pressButton("Roommate for Carla Ruiz");
  await screen.findByText("Show more");
  stopIntercepting();
  await pressButton("Show more");

  expect(await screen.findByRole("button", { name: /Ana García.*No preference/ })).toBeOnTheScreen();
});
