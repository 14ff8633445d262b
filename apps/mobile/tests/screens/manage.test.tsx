import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

function openBooking(booking) {
  return renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });
}

/** Two €300 bookings: María has paid €100 and Jonas has paid in full. */
async function createSalesFixture() {
  const eventFixture = await fixtures.createEventFixture();
  for (const [name, paidCents] of Object.entries({ "María Díaz": 10_000, "Jonas Weber": 30_000 })) {
    await fixtures.createBookingFixture({
      eventFixture,
      attendee: await fixtures.createUser({ name }),
      paidCents
    });
  }
  return eventFixture;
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

  test("opens the list behind a figure", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event);

    await pressText("Outstanding");

    await waitForListedNames(["María Díaz"]);
  });

  test("leads from a waiting cancellation request to its booking", async () => {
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

describe("announcements", () => {
  async function previewAnnouncement(event) {
    await openEventTool(event, "/announcements");
    await pressButton("New announcement");
    await fillField("Title", "Room change");
    await fillField("Message", "Rumba moves to the terrace.");
    await pressButton("Preview");
  }

  test("shows the recipient count before sending", async () => {
    const { event } = await createSalesFixture();
    await openEventTool(event, "/announcements");

    await pressButton("New announcement");

    expect(await screen.findByText("2 recipients")).toBeOnTheScreen();
  });

  test("lists a sent announcement", async () => {
    const { event } = await fixtures.createBookingFixture();
    await previewAnnouncement(event);

    await pressButton("Send now");

    expect(await screen.findByText(/· 1 recipient$/)).toBeOnTheScreen();
  });

  test("notifies once when a lost response is retried", async () => {
    const { event, attendee } = await fixtures.createBookingFixture();
    await previewAnnouncement(event);
    const restoreRoute = network.interceptRoute(`POST /events/${event.id}/announcements`, "drop-response");
    await pressButton("Send now");
    await screen.findByRole("alert");
    restoreRoute();

    await pressButton("Send now");

    await screen.findByText("Announcement sent");
    expect((await attendee.get("/me/notifications")).data).toMatchObject([{ title: "Room change" }]);
  });
});

describe("cash ledger", () => {
  /** A collaborator who has collected €300, of which €50 is voided. */
  async function createLedgerFixture() {
    const fixture = await fixtures.createBookingFixture({ totalCents: 50_000 });
    const { booking, collaborator } = fixture;
    await collaborator.createCashPayment(booking.id, { amountCents: 25_000 });
    const { data: payment } = await collaborator.createCashPayment(booking.id, { amountCents: 5_000 });
    await fixtures.staff.post(`/payments/${payment.id}/void`, { note: "Typo" });
    return fixture;
  }

  function waitForFigures(expectedFigures: Record<string, string>) {
    return waitFor(() => {
      for (const [label, amount] of Object.entries(expectedFigures)) {
        expect(screen.getByText(label).parent).toHaveTextContent(label + amount);
      }
    });
  }

  test("shows €50 held on both screens after €300 collected, €50 voided and €200 handed over", async () => {
    const expectedFigures = {
      Collected: "€300.00",
      Voided: "€50.00",
      "Handed over": "€200.00",
      "Still held": "€50.00"
    };
    const { event, collaborator } = await createLedgerFixture();
    await openEventTool(event, "/cash-ledger");

    await pressText(collaborator.user.name);
    await pressButton("Record a handover");
    await fillField("Cash you received", "200");
    await pressButton("Confirm handover");
    await waitForFigures(expectedFigures);

    await renderApp({ user: collaborator, path: "/cash" });
    await pressText("You hold €50.00");
    await waitForFigures(expectedFigures);
  });

  test("counts a voided handover as held again", async () => {
    const { event, collaborator } = await createLedgerFixture();
    const handover = { id: randomUUID(), amountCents: 20_000 };
    await fixtures.staff.post(`/events/${event.id}/cash-accounts/${collaborator.id}/handovers`, handover);
    await renderApp({ user: fixtures.staff, path: `/events/${event.id}/cash/${collaborator.id}` });

    await pressButton("Void the handover of €200.00");
    await pressButton("Void handover");

    await waitForFigures({ "Still held": "€250.00" });
  });
});

describe("exports", () => {
  async function waitForSharedFile({ fileSharing }) {
    await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled());
    const [{ fileName, content }] = fileSharing.shareFile.mock.lastCall;
    return { fileName, text: Buffer.from(content).toString() };
  }

  test("shares a table as XLSX", async () => {
    const { event } = await createSalesFixture();
    const { services } = await openEventTool(event, "/exports");

    await pressText("Rooming list");

    expect(await waitForSharedFile(services)).toEqual({
      fileName: "cadiz-salsa-weekend-rooming-list.xlsx",
      text: expect.stringContaining("xl/workbook.xml")
    });
  });

  test("shares a table as CSV", async () => {
    const { event } = await createSalesFixture();
    const { services } = await openEventTool(event, "/exports");

    await pressText("CSV");
    await pressText("Bookings");

    expect(await waitForSharedFile(services)).toEqual({
      fileName: "cadiz-salsa-weekend-bookings.csv",
      text: expect.stringContaining("María Díaz")
    });
  });

  test("reports a failed export and shares nothing", async () => {
    const { event } = await fixtures.createEventFixture();
    const { services } = await openEventTool(event, "/exports");
    network.interceptRoute(`GET /events/${event.id}/exports/payments.xlsx`, { status: 500 });

    await pressText("Payments");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
  });
});
