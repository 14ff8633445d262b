import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { network } from "../support/network";
import { openEvent } from "../support/openEvent";
import { renderApp, setAppState } from "../support/renderApp";
import { fixtures } from "../support/testApi";

describe("Events", () => {
  test("shows the empty message when no event is open", async () => {
    network.interceptRoute("GET /events", { status: 200, body: { data: [] } });

    await renderApp({ user: await fixtures.createUser() });

    expect(await screen.findByText("No upcoming events")).toBeOnTheScreen();
  });

  test("shows an event's dates, city, from price and remaining places", async () => {
    await fixtures.createEventFixture({
      name: "Son de Otoño",
      city: "Gijón",
      startDate: "2090-10-06",
      capacity: 7
    });

    await renderApp({ user: await fixtures.createUser() });

    const card = await screen.findByRole("button", { name: /Son de Otoño/ });
    expect(card).toHaveTextContent(/6–8 Oct 2090.*Gijón.*From €300.*7 places left/);
  });

  test("loads the list on retry after a server error", async () => {
    await fixtures.createEventFixture({ name: "Rumba en el Puerto" });
    const restoreRoute = network.interceptRoute("GET /events", { status: 500 });
    await renderApp({ user: await fixtures.createUser() });
    await screen.findByText("We couldn't load this");

    restoreRoute();
    await pressButton("Try again");

    expect(await screen.findByText("Rumba en el Puerto")).toBeOnTheScreen();
  });

  test("starts with a hub card while a confirmed booking's event is running", async () => {
    const { attendee, event } = await fixtures.createBookingFixture({ paidCents: 100 });
    await fixtures.startEvent(event);

    await renderApp({ user: attendee });

    expect(await screen.findByRole("button", { name: /Open the event hub/ })).toHaveTextContent(
      /Happening now/
    );
  });
});

describe("Event detail", () => {
  test("acceptance check 12: a full room option reads Full and cannot be selected", async () => {
    const eventFixture = await fixtures.createEventFixture({ capacity: 1 });
    await fixtures.createBookingFixture({ eventFixture });
    await openEvent(eventFixture);

    const roomOption = await screen.findByRole("radio", { name: /Single room/ });
    await fireEvent.press(roomOption);

    expect(roomOption).toHaveTextContent(/Full/);
    expect(roomOption).toBeDisabled();
    expect(roomOption).not.toBeChecked();
  });

  test("opens the wa.me link of the event's number", async () => {
    const { services } = await openEvent(await fixtures.createEventFixture());

    await pressButton("Contact us on WhatsApp");

    expect(services.links.openUrl).toHaveBeenCalledWith("https://wa.me/34600100200");
  });

  test("links to the user's active booking instead of the form", async () => {
    const { attendee, event, booking } = await fixtures.createBookingFixture();
    await renderApp({ user: attendee, path: `/events/${event.id}` });

    await pressButton("View my booking");

    expect(await screen.findByText(`Reference ${booking.reference}`)).toBeOnTheScreen();
  });

  test("disables Book for a closed event", async () => {
    await openEvent(await fixtures.createEventFixture({ status: "closed" }));

    expect(await screen.findByRole("button", { name: "Book" })).toBeDisabled();
    expect(screen.getByText("Bookings for this event are closed.")).toBeOnTheScreen();
  });

  test("keeps the cached event when a refetch fails", async () => {
    const { event } = await openEvent(await fixtures.createEventFixture());
    await screen.findByText("Accommodation");
    network.interceptRoute(`GET /events/${event.id}`, { status: 500 });

    await fixtures.staff.patch(`/events/${event.id}`, { city: "Jerez" });

    expect(await screen.findByText(/^Couldn't refresh/)).toBeOnTheScreen();
    expect(screen.getByText("Accommodation")).toBeOnTheScreen();
  });

  test("hides the cached event once it is a draft again", async () => {
    const { event } = await openEvent(await fixtures.createEventFixture());
    await screen.findByText("Accommodation");
    await fixtures.staff.patch(`/events/${event.id}`, { status: "draft" });

    await setAppState("active");

    expect(await screen.findByText(/^We couldn't find that/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
  });

  test("disables Book while offline", async () => {
    await openEvent(await fixtures.createEventFixture());
    await screen.findByRole("button", { name: "Book", disabled: false });

    await network.setOffline(true);

    expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  });
});
