import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { getInstalmentStates, queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function showBooking(bookingFixture) {
  const { attendee, booking } = bookingFixture;
  const app = await renderApp({ user: attendee, path: `/bookings/${booking.id}` });
  await screen.findByText(`Reference ${booking.reference}`);
  return { ...bookingFixture, ...app };
}

/** Opens a €300 booking in 3 instalments. */
async function openBooking(options = {}) {
  return showBooking(
    await fixtures.createBookingFixture({ totalCents: 30_000, instalmentCount: 3, ...options })
  );
}

async function downloadReceipt(services) {
  await pressButton(/^Download receipt/);
  return services.pdfPrinter.sharePdf.mock.lastCall[0];
}

describe("card payment", () => {
  test("acceptance check 2: rejects €350 when €300 is outstanding", async () => {
    const { services } = await openBooking();

    await fillField("Pay amount", "350");
    await pressButton("Pay");

    expect(await screen.findByRole("alert")).toHaveTextContent("You can pay up to €300.00.");
    expect(services.checkoutBrowser.openCheckout).not.toHaveBeenCalled();
  });

  test("acceptance check 3: €150 pays the second instalment and €50 of the third", async () => {
    const { services } = await openBooking({ paidCents: 10_000 });
    queueCheckoutOutcome(services, "succeed");

    await fillField("Pay amount", "150");
    await pressButton("Pay");
    await pressButton("Done");

    expect(await screen.findByText("€250 of €300 paid")).toBeOnTheScreen();
    expect(getInstalmentStates()).toEqual(["Paid", "Paid", "Partial · €50.00 paid"]);
  });

  test.each([
    ["0,50", "The minimum payment is €1.00."],
    ["1.000", "That amount is ambiguous. Write it like 1000 or 1.00."]
  ])("rejects the amount %s", async (amount, expectedMessage) => {
    await openBooking();

    await fillField("Pay amount", amount);
    await pressButton("Pay");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("pays an outstanding balance of €0.50", async () => {
    const { services } = await openBooking({ paidCents: 29_950 });
    queueCheckoutOutcome(services, "succeed");

    await pressButton("Pay");

    expect(await screen.findByText("You paid €0.50")).toBeOnTheScreen();
  });

  test("succeeds on retry after a decline that left the balance unchanged", async () => {
    const { services } = await openBooking();
    queueCheckoutOutcome(services, "fail");
    queueCheckoutOutcome(services, "succeed");

    await pressButton("Pay");
    await screen.findByText("Payment failed");
    await pressButton("Try again");
    await pressButton("Done");

    expect(await screen.findByText("€100 of €300 paid")).toBeOnTheScreen();
  });

  test.each(["Check again", "Back to the payment page"])(
    "after a gateway timeout, %s finds the charge without a second checkout",
    async (buttonName) => {
      const { services } = await openBooking();
      queueCheckoutOutcome(services, "timeout");

      await pressButton("Pay");
      await screen.findByText("Your payment is being checked");
      await pressButton(buttonName);

      expect(await screen.findByText("You paid €100.00")).toBeOnTheScreen();
      expect(services.checkoutBrowser.openCheckout).toHaveBeenCalledTimes(1);
    }
  );

  test("shows the new balance when reconciliation settles a timed-out payment", async () => {
    const { services } = await openBooking({ paidCents: 10_000 });
    queueCheckoutOutcome(services, "timeout");
    await pressButton("Pay");
    await screen.findByText("Your payment is being checked");
    await pressButton("Close");

    await fixtures.runJob("reconcile-payments");

    expect(await screen.findByText("€200 of €300 paid")).toBeOnTheScreen();
  });

  test("reports a lost confirmation as being checked, not as a failure", async () => {
    const { services } = await openBooking();
    services.checkoutBrowser.openCheckout.mockImplementationOnce(async (checkoutUrl) => {
      network.interceptRoute(`POST /payments/${checkoutUrl.split("/").at(-1)}/confirmation`, "drop-response");
    });

    await pressButton("Pay");

    expect(await screen.findByText("Your payment is being checked")).toBeOnTheScreen();
  });

  test("reopens the same checkout after it was closed unused", async () => {
    const { services } = await openBooking();
    await pressButton("Pay");
    await screen.findByText("Your payment is being checked");
    queueCheckoutOutcome(services, "succeed");

    await pressButton("Back to the payment page");

    await screen.findByText("You paid €100.00");
    const [firstCall, secondCall] = services.checkoutBrowser.openCheckout.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  test("disables Pay while offline", async () => {
    await openBooking();

    await network.setOffline(true);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();
  });
});

describe("My booking", () => {
  const linkNames = ["QR code", "Programme", "Event chat", "Admin chat", "Event hub"];
  const getVisibleLinks = () => linkNames.filter((name) => screen.queryByRole("button", { name }));

  test("links a pending booking to the admin chat only", async () => {
    await openBooking();

    expect(getVisibleLinks()).toEqual(["Admin chat"]);
  });

  test("links a confirmed booking to the QR code, programme and chats before the hub opens", async () => {
    await openBooking({ paidCents: 10_000 });

    expect(getVisibleLinks()).toEqual(["QR code", "Programme", "Event chat", "Admin chat"]);
  });

  test("links to the hub while the event is running", async () => {
    const bookingFixture = await fixtures.createBookingFixture({ paidCents: 10_000 });
    await fixtures.startEvent(bookingFixture.event);

    await showBooking(bookingFixture);

    expect(getVisibleLinks()).toContain("Event hub");
  });

  test("keeps the booking confirmed after a cancellation request", async () => {
    await openBooking({ paidCents: 10_000 });

    await pressButton("Cancel");
    await pressButton("Request cancellation");

    expect(await screen.findByText("Cancellation requested")).toBeOnTheScreen();
    expect(screen.getByText("Confirmed")).toBeOnTheScreen();
  });

  test("withdraws a cancellation request", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 10_000 });
    await attendee.post(`/bookings/${booking.id}/cancellation-request`);
    await showBooking({ attendee, booking });

    await pressButton("Withdraw request");

    await screen.findByRole("button", { name: "Cancel" });
    expect((await attendee.getBooking(booking.id)).cancellationRequestedAt).toBeNull();
  });

  test("keeps only the receipts and the admin chat of a cancelled booking", async () => {
    const bookingFixture = await fixtures.createBookingFixture({ paidCents: 10_000 });
    await fixtures.cancelBooking(bookingFixture);

    await showBooking(bookingFixture);

    expect(await screen.findByRole("button", { name: /^Download receipt/ })).toBeEnabled();
    expect(getVisibleLinks()).toEqual(["Admin chat"]);
    expect(screen.queryByRole("button", { name: "Pay" })).toBeNull();
  });

  test("reports another user's booking as not found", async () => {
    const { booking } = await fixtures.createBookingFixture();

    await renderApp({ user: await fixtures.createUser(), path: `/bookings/${booking.id}` });

    expect(await screen.findByText(/^We couldn't find that/)).toBeOnTheScreen();
  });

  test("prints a cached receipt after an offline cold start", async () => {
    const { services, restartApp } = await openBooking({ paidCents: 10_000 });
    await screen.findByRole("button", { name: /^Download receipt/ });
    await network.setOffline(true);

    await restartApp({ path: "/bookings" });
    await pressText("€100 of €300 paid");

    expect((await downloadReceipt(services)).html).toContain("€100.00");
  });
});

describe("Cash", () => {
  async function openCashTab() {
    const bookingFixture = await fixtures.createBookingFixture({ totalCents: 30_000 });
    await renderApp({ user: bookingFixture.collaborator, path: "/cash" });
    return bookingFixture;
  }

  async function enterCashAmount(amount) {
    await pressText("Ana García");
    await fillField("Cash received", amount);
    await pressButton("Continue");
  }

  test("acceptance check 4: €100 in cash gives the attendee a PDF with the amount and receipt number", async () => {
    const { attendee, booking } = await openCashTab();

    await enterCashAmount("100");
    await pressButton("Confirm €100.00");
    await screen.findByText("€100.00 recorded");
    const { services } = await showBooking({ attendee, booking });
    const pdfDocument = await downloadReceipt(services);

    const [{ receiptNo }] = (await attendee.get(`/bookings/${booking.id}/receipts`)).data;
    expect(pdfDocument.fileName).toBe(`Receipt-${receiptNo}.pdf`);
    expect(pdfDocument.html).toContain(receiptNo);
    expect(pdfDocument.html).toContain("€100.00");
  });

  test("shows the new balance in the list after a payment", async () => {
    await openCashTab();

    await enterCashAmount("€ 8,5");
    await pressButton("Confirm €8.50");
    await pressButton("Done");

    expect(await screen.findByText("€291.50")).toBeOnTheScreen();
  });

  test("records the cash once when a lost response is retried", async () => {
    const { attendee, booking } = await openCashTab();
    await enterCashAmount("100");
    const restoreRoute = network.interceptRoute(
      `POST /bookings/${booking.id}/cash-payments`,
      "drop-response"
    );
    await pressButton("Confirm €100.00");
    await screen.findByRole("alert");

    restoreRoute();
    await pressButton("Confirm €100.00");

    await screen.findByText("€100.00 recorded");
    expect((await attendee.getBooking(booking.id)).paidCents).toBe(10_000);
  });

  test("filters the bookings by name", async () => {
    const eventFixture = await fixtures.createEventFixture();
    await fixtures.createConfirmedAttendee(eventFixture, { name: "María de la Cruz Díaz" });
    await fixtures.createConfirmedAttendee(eventFixture, { name: "Jonas Weber" });
    await renderApp({ user: eventFixture.collaborator, path: "/cash" });
    await screen.findByText("Jonas Weber");

    await fillField("Search by name or reference", "diaz maria");

    await waitFor(() => expect(screen.queryByText("Jonas Weber")).toBeNull());
    expect(screen.getByText("María de la Cruz Díaz")).toBeOnTheScreen();
  });
});
