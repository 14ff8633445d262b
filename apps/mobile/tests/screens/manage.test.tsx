import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { createSalesFixture } from "../support/salesFixture";
import { fixtures } from "../support/testApi";

function openBooking(booking) {
  return renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });
}

async function createCancellationRequestFixture() {
  const fixture = await fixtures.createBookingFixture({ paidCents: 10_000 });
  await fixture.attendee.post(`/bookings/${fixture.booking.id}/cancellation-request`);
  return fixture;
}

function waitForListedNames(expectedNames: string[]) {
  return waitFor(() => {
    const names = screen.queryAllByText(/^(María Díaz|Jonas Weber)$/).map((text) => text.props.children);
    expect(names).toEqual(expectedNames);
  });
}

describe("dashboard", () => {
  test("shows the money and the places sold", async () => {
    const { event } = await createSalesFixture();

    await openEventTool(event);

    expect(await screen.findByRole("button", { name: /Collected.*€400/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Outstanding.*€200/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Single room.*2 of 50/ })).toBeOnTheScreen();
  });

  test("opens the filtered list of a metric", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event);

    await pressText("Outstanding");

    await waitForListedNames(["María Díaz"]);
  });

  test("opens the booking of a pending cancellation request", async () => {
    const { event, attendee } = await createCancellationRequestFixture();
    await openEventTool(event);

    await pressText("Cancellation requests");
    await pressText(attendee.user.name);

    expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen();
  });
});

describe("booking list", () => {
  test("searches names regardless of accents and word order", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event, "/bookings");

    await fillField("Search by name or reference", "diaz maria");

    await waitForListedNames(["María Díaz"]);
  });

  test("filters by status", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event, "/bookings?status=expired");
    await screen.findByText("No bookings match");

    await pressText("Expired");
    await pressText("Paid");

    await waitForListedNames(["Jonas Weber"]);
  });

  test("clears a filter that matches nothing", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event, "/bookings?filter=overdue");

    await pressButton("Show all bookings");

    await waitForListedNames(["Jonas Weber", "María Díaz"]);
  });
});

describe("booking detail", () => {
  test("dials the attendee's phone number", async () => {
    const { booking, attendee } = await fixtures.createBookingFixture();
    const { services } = await openBooking(booking);

    await pressButton(/^\+34/);

    expect(services.links.openUrl).toHaveBeenCalledWith(`tel:${attendee.user.phone}`);
  });

  test("lets staff who are collaborators of the event record cash", async () => {
    const eventFixture = await fixtures.createEventFixture({ collaborator: fixtures.staff });
    const { booking } = await fixtures.createBookingFixture({ eventFixture });
    await openBooking(booking);

    await pressButton("Record cash");
    await fillField("Cash received", "300");
    await pressButton("Continue");
    await pressButton("Confirm €300.00");

    expect(await screen.findByText("€300.00 recorded")).toBeOnTheScreen();
  });

  test("offers the refund after a cancellation is approved", async () => {
    const { booking } = await createCancellationRequestFixture();
    await openBooking(booking);

    await pressButton("Approve");
    await pressButton("Cancel the booking");

    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Mark as refunded" })).toBeOnTheScreen();
  });

  test("cancels a booking that has no request", async () => {
    const { booking } = await fixtures.createBookingFixture();
    await openBooking(booking);

    await pressButton("Cancel booking");
    await pressButton("Cancel the booking");

    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  });

  test("keeps the booking after a cancellation is rejected", async () => {
    const { booking } = await createCancellationRequestFixture();
    await openBooking(booking);

    await pressButton("Reject");
    await pressButton("Reject the request");

    expect(await screen.findByText("Cancellation rejected")).toBeOnTheScreen();
    expect(screen.getByText("Confirmed")).toBeOnTheScreen();
  });

  async function openVoidSheet() {
    const { booking, collaborator } = await fixtures.createBookingFixture();
    await collaborator.createCashPayment(booking.id, { amountCents: 10_000 });
    await openBooking(booking);
    await pressButton(/€100.00 · Cash/);
    await pressButton("Void payment");
  }

  test("requires a note to void cash", async () => {
    await openVoidSheet();

    await pressButton("Void €100.00");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  });

  test("shows who voided a payment, and why, in the history", async () => {
    await openVoidSheet();

    await fillField("Reason", "Wrong dancer");
    await pressButton("Void €100.00");

    expect(
      await screen.findByText(new RegExp(`^Wrong dancer ${fixtures.staff.user.name}`))
    ).toBeOnTheScreen();
  });
});

describe("refund list", () => {
  async function openRefundSheet() {
    const fixture = await fixtures.createBookingFixture({ paidCents: 10_000 });
    await fixtures.cancelBooking(fixture);
    await openEventTool(fixture.event, "/refunds");
    await pressButton("Mark as refunded");
  }

  test("removes a booking that is refunded in full", async () => {
    await openRefundSheet();

    await pressButton("Record refund");

    expect(await screen.findByText("Nothing to refund")).toBeOnTheScreen();
  });

  test("keeps the remainder of a partial refund", async () => {
    await openRefundSheet();

    await fillField("Amount refunded", "40");
    await pressButton("Record refund");

    expect(await screen.findByText("€60.00")).toBeOnTheScreen();
  });
});
