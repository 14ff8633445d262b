import { randomUUID } from "node:crypto";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { MAX_COMPANION_COUNT } from "@rueda/shared/schemas/bookings";
import { fireEvent, screen } from "@testing-library/react-native";
import { chunk, range, sumBy } from "es-toolkit";

import { fillField, pressButton, pressText } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

function createSharedEvent(bedsPerRoom = 2) {
  return fixtures.createEventFixture({
    roomOptions: [{ type: "shared_double", bedsPerRoom, priceCents: 20_000, capacity: 300 }]
  });
}

/** Books `pairCount` pairs who name each other. The two of a pair are in different orders, and so unmatched. */
async function bookMutualRequests({ roomOption }, pairCount: number) {
  const formatName = (firstName: string, index: number) => `${firstName}${String(index).padStart(3, "0")}`;
  for (const [firstName, roommateFirstName] of [
    ["Ana", "Bea"],
    ["Bea", "Ana"]
  ]) {
    const guests = range(pairCount).map((index) => ({
      id: randomUUID(),
      name: formatName(firstName, index),
      roommateName: formatName(roommateFirstName, index),
      roomOptionId: roomOption.id,
      extras: []
    }));
    for (const [{ name, ...choices }, ...companions] of chunk(guests, MAX_COMPANION_COUNT + 1)) {
      await requireData(
        fixtures.staff.createBooking({ ...choices, attendee: { name }, companions, method: "cash" })
      );
    }
  }
}

test("staff pair and number 150 doubles in under 20 taps", async () => {
  const eventFixture = await createSharedEvent();
  await bookMutualRequests(eventFixture, 150);
  await openEventTool(eventFixture.event, "/rooms");
  const presses = jest.spyOn(fireEvent, "press").mock.calls;
  const textChanges = jest.spyOn(fireEvent, "changeText").mock.calls;

  await pressText("Confirm all suggestions");
  await pressText("Confirm 150 rooms");
  await screen.findByText("150 rooms confirmed.");
  await pressText("Needs a room");
  await pressText("Number a range of rooms");
  await fillField("First number", "101");
  await fillField("Last number", "250");
  await pressText("Assign numbers");

  expect(await screen.findByText("150 rooms numbered.")).toBeOnTheScreen();
  // A field takes one tap to focus and one per digit.
  expect(presses.length + sumBy(textChanges, ([, text]) => 1 + text.length)).toBe(13);
});

test("staff fill a triple and take one guest out", async () => {
  const eventFixture = await createSharedEvent(3);
  for (const name of ["Ana García", "Bea Soler", "Carla Ruiz"]) {
    await requireData(
      fixtures.staff.createBooking({
        roomOptionId: eventFixture.roomOption.id,
        attendee: { name },
        method: "cash"
      })
    );
  }
  await openEventTool(eventFixture.event, "/rooms");

  await pressButton("Roommate for Ana García");
  await pressButton(/Bea Soler.*1 of 3 beds/);
  await screen.findByText("Bea Soler and Ana García");
  await pressButton("Roommate for Carla Ruiz");
  await pressButton(/Bea Soler and Ana García.*2 of 3 beds/);
  await screen.findByText("Nobody needs a roommate");
  await pressText("Needs a room");
  await pressText("Carla Ruiz, Ana García and Bea Soler");
  await pressButton("Take out Ana García");

  expect(await screen.findByText("Carla Ruiz and Bea Soler")).toBeOnTheScreen();
});

test("a dancer changes the requested roommate", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture({
    eventFixture: await createSharedEvent(),
    roommateName: "Bea Soler"
  });
  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  await pressButton("Change requested roommate");
  await fillField("Requested roommate", "Carla Ruiz");
  await pressButton("Save");

  expect(await screen.findByText("Carla Ruiz")).toBeOnTheScreen();
});
