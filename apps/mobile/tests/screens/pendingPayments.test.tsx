import { screen, waitFor } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";

import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { submitSignIn, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const pendingTitle = "A card payment of €107.50 is being checked";

/** A €430 booking in 4 instalments. With `outcome`, its first instalment has a card payment. */
async function createPaymentFixture(outcome?: string) {
  const fixture = await fixtures.createBookingFixture({ totalCents: 43_000, instalmentCount: 4 });
  const { attendee, booking } = fixture;
  const payment = outcome && (await attendee.payByCard(booking.id, 10_750, outcome));
  return { ...fixture, payment, user: attendee, path: `/bookings/${booking.id}` };
}

/** Opens the booking and drops the socket, so that the screen does not follow the server. */
async function openStaleBooking({ user, path }) {
  const app = await renderApp({ user, path });
  await screen.findByLabelText("Pay amount");
  await waitUntilIdle(app.store);
  network.setSocketDown(true);
  return app;
}

function queueLaunchReturn(services, { booking, payment }) {
  services.checkoutBrowser.takeLaunchReturnUrl.mockReturnValueOnce(
    `rueda://payment-return?bookingId=${booking.id}&paymentId=${payment.id}`
  );
}

test("shows a timed-out payment after a restart, until reconciliation settles it", async () => {
  const { user, path } = await createPaymentFixture();
  const { services, restartApp } = await renderApp({ user, path });
  queueCheckoutOutcome(services, "timeout");
  await pressButton("Pay");
  await screen.findByText("Your payment is being checked");
  await restartApp({ path });
  await screen.findByText(pendingTitle);

  await fixtures.runJob("reconcile-payments");

  expect(await screen.findByText("€107.50 of €430 paid")).toBeOnTheScreen();
  expect(screen.queryByText(pendingTitle)).toBeNull();
});

test("turns an open result into a success when the payment settles", async () => {
  const { user, path, payment } = await createPaymentFixture("stay-processing");
  await renderApp({ user, path });
  await pressText("Check or finish the payment");
  await screen.findByText("Your payment is being checked");

  await fixtures.staff.post(`/payments/${payment.id}/resolution`, { state: "succeeded", note: "Checked" });

  expect(await screen.findByText("You paid €107.50")).toBeOnTheScreen();
});

test("opens no second checkout from a screen that missed the settlement", async () => {
  const { services } = await openStaleBooking(await createPaymentFixture("timeout"));
  await fixtures.runJob("reconcile-payments");

  await pressButton("Pay");

  expect(await screen.findByText(/changed from €430.00 to €322.50/)).toBeOnTheScreen();
  expect(services.checkoutBrowser.openCheckout).not.toHaveBeenCalled();
});

test("keeps the typed amount after the balance has changed", async () => {
  const fixture = await createPaymentFixture();
  const { services } = await openStaleBooking(fixture);
  await fillField("Pay amount", "60");
  await fixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 2_000 });
  await pressButton("Pay");
  await pressButton("Review my booking");
  await screen.findByText("€20 of €430 paid");
  queueCheckoutOutcome(services, "succeed");

  await pressButton("Pay");

  expect(await screen.findByText("You paid €60.00")).toBeOnTheScreen();
});

test("suggests the rest of the instalment after a typed amount is paid", async () => {
  const { user, path } = await createPaymentFixture();
  const { services } = await renderApp({ user, path });
  queueCheckoutOutcome(services, "succeed");

  await fillField("Pay amount", "60");
  await pressButton("Pay");
  await pressButton("Done");

  await waitFor(() => expect(screen.getByLabelText("Pay amount")).toHaveDisplayValue("47.50"));
});

test("opens the booking with its result when a checkout's return launches the app", async () => {
  const fixture = await createPaymentFixture("succeed");
  const services = createFakeDeviceServices();
  queueLaunchReturn(services, fixture);

  await renderApp({ user: fixture.user, services });

  await screen.findByText("You paid €107.50");
  await pressButton("Done");
  expect(await screen.findByText(`Reference ${fixture.booking.reference}`)).toBeOnTheScreen();
});

test("keeps a checkout's return until the user has authenticated", async () => {
  const fixture = await createPaymentFixture("fail");
  const services = createFakeDeviceServices();
  queueLaunchReturn(services, fixture);
  await renderApp({ services });

  await submitSignIn(fixture.attendee.user.email);

  expect(await screen.findByText("Payment failed")).toBeOnTheScreen();
});

test("labels the button Pay by card on a cash booking", async () => {
  const eventFixture = await fixtures.createEventFixture();
  const { attendee, booking } = await fixtures.createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });

  await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

  expect(await screen.findByRole("button", { name: "Pay by card" })).toBeOnTheScreen();
});

describe("staff", () => {
  async function openResolution({ booking }) {
    await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });
    await pressText("Resolve the payment");
    await fillField("How you checked", "Provider's dashboard");
  }

  test("record that a processing payment was charged", async () => {
    await openResolution(await createPaymentFixture("stay-processing"));

    await pressText("The card was charged");
    await pressButton("Record the result");

    expect(await screen.findByText("€107.50 of €430 paid")).toBeOnTheScreen();
  });

  test("see why the gateway's result prevails over theirs", async () => {
    await openResolution(await createPaymentFixture("timeout"));

    await pressButton("Record the result");

    await screen.findByText("€107.50 of €430 paid", { includeHiddenElements: true });
    expect(screen.getByRole("alert")).toHaveTextContent(/turned out to be charged/);
  });

  test("reach an unresolved payment from the dashboard", async () => {
    const { event } = await createPaymentFixture("stay-processing");
    await fixtures.setServerTime(addMinutes(await fixtures.getServerTime(), 31));
    await openEventTool(event);

    await pressText("Review");

    expect(await screen.findByText(pendingTitle)).toBeOnTheScreen();
  });
});
