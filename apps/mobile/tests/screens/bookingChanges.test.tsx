import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const roomOptions = [
  { type: "shared_double", priceCents: 30_000, capacity: 4 },
  { type: "single", priceCents: 40_000, capacity: 1 }
];

describe("rooms", () => {
  /** Ana and Bea book shared doubles; Ana asks for Bea. */
  async function createGuests(beaRequest) {
    const eventFixture = await fixtures.createEventFixture({ roomOptions });
    const ana = await fixtures.createBookingFixture({
      eventFixture,
      roommateName: "bea soler",
      paidCents: 100
    });
    const attendee = await fixtures.createUser({ name: "Bea Soler" });
    const bea = await fixtures.createBookingFixture({ eventFixture, attendee, roommateName: beaRequest });
    return { ana, bea, path: `/manage/events/${eventFixture.event.id}/rooms` };
  }

  test("staff confirm a suggested pair and give it a room number", async () => {
    await renderApp({ user: fixtures.staff, path: (await createGuests("Ana Garcia")).path });

    await pressButton("Confirm");
    await screen.findByText("Nobody needs a roommate");
    await pressText("Needs a room");
    await pressButton(/Bea Soler and Ana García/);
    await fillField("Room number", "214");
    await pressButton("Save");
    await screen.findByText("No room is missing a number");
    await pressText("Assigned");

    expect(await screen.findByText("214")).toBeOnTheScreen();
  });

  test("staff match two dancers who did not name each other", async () => {
    await renderApp({ user: fixtures.staff, path: (await createGuests(null)).path });

    await pressButton("Roommate for Ana García");
    await pressButton(/Bea Soler.*No preference/);

    expect(await screen.findByText("Nobody needs a roommate")).toBeOnTheScreen();
  });

  test("My booking shows the room and roommate offline, without having been opened", async () => {
    const { ana, bea } = await createGuests(null);
    await fixtures.staff.put(`/bookings/${ana.booking.id}/roommate`, { roommateBookingId: bea.booking.id });
    await fixtures.staff.put(`/bookings/${ana.booking.id}/room-number`, { roomNumber: "214" });
    const { store, restartApp } = await renderApp({ user: ana.attendee, path: "/" });
    await waitUntilIdle(store);

    await network.setOffline(true);
    await restartApp({ path: `/bookings/${ana.booking.id}` });

    expect(await screen.findByText("Room 214")).toBeOnTheScreen();
    expect(screen.getByText("Sharing with Bea Soler")).toBeOnTheScreen();
  });
});

describe("booking changes", () => {
  async function openChangeForm() {
    const eventFixture = await fixtures.createEventFixture({ roomOptions });
    const fixture = await fixtures.createBookingFixture({ eventFixture, paidCents: 25_000 });
    await renderApp({ user: fixtures.staff, path: `/manage/bookings/${fixture.booking.id}` });
    await pressButton("Change booking");
    return fixture;
  }

  async function saveChange({ attendee, booking }) {
    await pressButton("Save");
    await screen.findByText("Saved");
    return attendee.getBooking(booking.id);
  }

  test("staff change the room option and the extras", async () => {
    const fixture = await openChangeForm();

    await pressText("Single room");
    await pressText("M");

    expect(await saveChange(fixture)).toMatchObject({ roomType: "single", totalCents: 42_000 });
  });

  test("staff give a discount that leaves money to refund", async () => {
    const fixture = await openChangeForm();

    await fillField("Discount", "100");
    await fillField("Note", "Volunteer");

    expect(await saveChange(fixture)).toMatchObject({ status: "paid", refundDueCents: 5_000 });
  });

  test("a discount without a note is not sent", async () => {
    const { booking } = await openChangeForm();

    await fillField("Discount", "100");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/required|fill/i);
    expect(network.countRequests(`PATCH /bookings/${booking.id}`)).toBe(0);
  });

  test("an attendee adds an extra", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 30_000 });
    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

    await pressButton("Add extras");
    await pressText("M");
    await pressButton("Add to my booking");

    expect(await screen.findByText("€300 of €320 paid")).toBeOnTheScreen();
  });
});

describe("transfer", () => {
  test("the holder offers, the recipient accepts and staff approve", async () => {
    const { attendee, booking, event } = await fixtures.createBookingFixture({ paidCents: 10_000 });
    const recipient = await fixtures.createUser({ name: "Bea Soler" });

    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
    await pressButton("Transfer booking");
    await fillField("New holder's e-mail", recipient.user.email);
    await pressButton("Send offer");
    await screen.findByText("Transfer awaiting a reply");

    await renderApp({ user: recipient, path: "/bookings" });
    await pressButton("Accept");
    await pressButton("Confirm");
    await screen.findByText("Transfer awaiting approval");

    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/transfers` });
    await pressButton("Approve");
    await pressButton("Confirm");
    await screen.findByText("No open transfers");

    await renderApp({ user: recipient, path: "/bookings" });
    expect(await screen.findByText("€100 of €300 paid")).toBeOnTheScreen();
  });

  test("the previous holder still reaches their receipts", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 10_000 });
    const recipient = await fixtures.createUser();
    const id = randomUUID();
    await attendee.post(`/bookings/${booking.id}/transfers`, { id, email: recipient.user.email });
    await recipient.patch(`/transfers/${id}`, { state: "accepted" });
    await fixtures.staff.patch(`/transfers/${id}`, { state: "approved" });
    await renderApp({ user: attendee, path: "/bookings" });

    await pressButton(/Transferred/);

    expect(await screen.findByRole("button", { name: /^Download receipt/ })).toBeOnTheScreen();
  });
});

describe("waiting list", () => {
  async function createFullEvent() {
    const eventFixture = await fixtures.createEventFixture({ capacity: 1 });
    return {
      ...(await fixtures.createBookingFixture({ eventFixture })),
      waitingUser: await fixtures.createUser({ name: "Bea Soler" })
    };
  }

  test("a full option reads Full and offers to join its list", async () => {
    const { event, waitingUser } = await createFullEvent();
    await renderApp({ user: waitingUser, path: `/events/${event.id}` });

    await pressButton("Join the waiting list");

    expect(await screen.findByText("Number 1 on the waiting list")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /Full/ })).toBeDisabled();
  });

  test("the first waiting-list entry books its held bed", async () => {
    const fixture = await createFullEvent();
    await fixture.waitingUser.post(`/room-options/${fixture.roomOption.id}/waitlist-entries`);
    await fixtures.cancelBooking(fixture);
    const { services } = await renderApp({ user: fixture.waitingUser, path: `/events/${fixture.event.id}` });
    queueCheckoutOutcome(services, "succeed");

    await pressButton("Book now");
    await pressButton(/pay €300/i);
    await pressButton("Done");

    expect(await screen.findByText("€300 of €300 paid")).toBeOnTheScreen();
  });

  test("staff remove a dancer from the list", async () => {
    const { event, roomOption, waitingUser } = await createFullEvent();
    await waitingUser.post(`/room-options/${roomOption.id}/waitlist-entries`);
    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}/waitlist` });

    await pressButton("Remove Bea Soler");
    await pressButton("Remove");

    expect(await screen.findByText("Nobody is waiting")).toBeOnTheScreen();
  });
});
