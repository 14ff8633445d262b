import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEvent } from "../support/openEvent";
import { getInstalmentStates, queueCheckoutOutcome } from "../support/paymentSteps";
import { fixtures } from "../support/testApi";

/** Opens the form with the event's first room option selected. */
async function openBookingForm(eventOptions = {}) {
  const eventFixture = await fixtures.createEventFixture(eventOptions);
  const context = await openEvent(eventFixture, `/book?roomOptionId=${eventFixture.roomOption.id}`);
  await screen.findByText("Instalment plan");
  return context;
}

async function fetchBookings(attendee) {
  return (await attendee.get("/me/bookings")).data;
}

describe("Booking form", () => {
  test("acceptance check 1: books a single room and a T-shirt in 3 card instalments and pays the first", async () => {
    const { services, event } = await openEvent(await fixtures.createEventFixture());
    queueCheckoutOutcome(services, "succeed");

    await pressText("Single room");
    await pressButton("Book");
    await pressButton("T-shirt, size M");
    await pressButton("3 instalments");
    await pressButton("Book and pay €106.68");
    await pressButton("Done");

    expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
    expect(screen.getByText("1 × T-shirt, size M")).toBeOnTheScreen();
    expect(getInstalmentStates()).toEqual(["Paid", "Due", "Due"]);
    expect((await fixtures.getEvent(event.id)).remainingPlaces).toBe(event.remainingPlaces - 1);
  });

  test("updates the total when an extra's quantity changes", async () => {
    await openBookingForm();

    await pressButton("T-shirt, size M");
    await pressButton("Increase T-shirt, size M");

    expect(await screen.findByRole("button", { name: "Book and pay €340.00" })).toBeEnabled();
  });

  test("limits an extra's quantity across sizes to its stock", async () => {
    await openBookingForm({ stock: 2 });

    await pressButton("T-shirt, size S");
    await pressButton("T-shirt, size M");

    expect(screen.getByRole("button", { name: "Increase T-shirt, size M" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "T-shirt, size L" })).toBeDisabled();
  });

  test("disables only the size that is out of stock", async () => {
    const sizeStocks = [
      { size: "S", stock: 0 },
      { size: "M", stock: 2 }
    ];
    await openBookingForm({
      extras: [{ name: "T-shirt", priceCents: 2_000, sizes: ["S", "M"], stock: 2, sizeStocks }]
    });

    expect(screen.getByRole("button", { name: "T-shirt, size S" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "T-shirt, size M" })).toBeEnabled();
  });

  test("offers one instalment only after lastDueDate", async () => {
    await openBookingForm({ lastDueDate: "2020-01-01" });

    expect(screen.getByRole("button", { name: "1 payment" })).toBeSelected();
    expect(screen.queryByText("2 instalments")).toBeNull();
  });

  test("requires a collaborator for a cash booking", async () => {
    await openBookingForm();

    await pressText("Cash");
    await pressButton("Confirm booking");

    expect(await screen.findByRole("alert")).toHaveTextContent("Choose who you'll hand the cash to.");
  });

  test("creates a pending cash booking and shows its deadline and collaborator", async () => {
    await openBookingForm();

    await pressText("Cash");
    await pressButton("Collaborator");
    await pressText("Yoel Marrero");
    await pressButton("Confirm booking");

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText(/^Pay by .+, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText("Hand your cash to Yoel Marrero")).toBeOnTheScreen();
  });

  test("stores the roommate name of a shared double", async () => {
    const roomOptions = [{ type: "shared_double", priceCents: 20_000, capacity: 2 }];
    const { attendee } = await openBookingForm({ roomOptions });

    await fillField("Roommate's name", " María Díaz ");
    await pressButton(/^Book and pay/);

    await screen.findByText("Card payment");
    expect(await fetchBookings(attendee)).toMatchObject([{ roommateName: "María Díaz" }]);
  });

  test("hides the card method when no gateway is configured", async () => {
    const { data: config } = await fixtures.anonymous.get("/config");
    const data = { ...config, features: { ...config.features, cardPayments: false } };
    network.interceptRoute("GET /config", { status: 200, body: { data } });

    await openBookingForm();

    expect(screen.queryByText("Card")).toBeNull();
    expect(screen.getByRole("radio", { name: /Cash/ })).toBeChecked();
  });

  test("keeps the other choices when the room option sells out meanwhile", async () => {
    const { event, roomOption } = await openBookingForm({ capacity: 1 });
    await pressButton("T-shirt, size M");
    await fixtures.createBookingFixture({ eventFixture: { event, roomOption } });

    await pressButton(/^Book and pay/);

    expect(await screen.findByRole("alert")).toHaveTextContent("That option is now full. Choose another.");
    expect(await screen.findByText("Full")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "T-shirt, size M" })).toBeSelected();
  });

  test("opens the booking of the last bed when its response was lost", async () => {
    await openBookingForm({ capacity: 1 });
    network.interceptRoute("POST /bookings", "drop-response");

    await pressButton(/^Book and pay/);
    await pressButton("View my booking");

    expect(await screen.findByText("€0 of €300 paid")).toBeOnTheScreen();
  });

  test("opens the new booking when its first card payment is refused", async () => {
    const { attendee } = await openBookingForm();
    await network.setSocketDown(true);
    network.delayResponse("POST /bookings", async () => {
      const [booking] = await fetchBookings(attendee);
      await fixtures.staff.patch(`/bookings/${booking.id}`, { discountCents: 5_000, note: "Artist" });
    });

    await pressButton(/^Book and pay/);
    await pressButton("Review my booking");

    expect(await screen.findByText("€0 of €250 paid")).toBeOnTheScreen();
  });

  test("disables the submit button while offline", async () => {
    await openBookingForm();

    await network.setOffline(true);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Book and pay/ })).toBeDisabled();
  });

  test("leaves a changed form only after Discard", async () => {
    await openBookingForm();
    await pressButton("T-shirt, size M");

    await pressButton("Back");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
    await pressButton("Discard");

    await waitFor(() => expect(screen.queryByText("Instalment plan")).toBeNull());
  });
});
