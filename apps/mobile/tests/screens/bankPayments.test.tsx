import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { queueCheckoutOutcome } from "../support/paymentSteps";
import { renderApp } from "../support/renderApp";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const iban = "ES9121000418450200051332";

beforeEach(() =>
  fixtures.staff.patch("/organiser-settings", {
    accountHolder: "Asociación Rueda",
    iban,
    bizumPhone: "600 10 02 00",
    address: "Calle Ancha 4 <bajo>",
    vatPercent: 10
  })
);

/** A `pending` €300 booking in 3 instalments, with a minimum first payment of €50. */
async function createTransferFixture(overrides = {}) {
  const eventFixture = await fixtures.createEventFixture({ minFirstPaymentCents: 5_000 });
  return fixtures.createBookingFixture({
    eventFixture,
    method: "bank_transfer",
    instalmentCount: 3,
    ...overrides
  });
}

async function createCompanionFixture(method) {
  const eventFixture = await fixtures.createEventFixture();
  const companion = {
    id: randomUUID(),
    name: "Bea Soler",
    roomOptionId: eventFixture.roomOption.id,
    extras: []
  };
  const fixture = await fixtures.createBookingFixture({
    eventFixture,
    method,
    instalmentCount: 3,
    companions: [companion]
  });
  return { ...fixture, companionBooking: await fixture.attendee.getBooking(companion.id) };
}

function openAsAttendee({ attendee, booking }) {
  return renderApp({ user: attendee, path: `/bookings/${booking.id}` });
}

function openAsStaff({ booking }) {
  return renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });
}

describe("an attendee", () => {
  test("copies the IBAN offline, without having opened the booking before", async () => {
    const { attendee, booking } = await createTransferFixture();
    const { services, store, restartApp } = await renderApp({ user: attendee, path: "/" });
    await waitFor(() => expect(network.countRequests("GET /payment-accounts")).toBe(1));
    await waitUntilIdle(store);
    await network.setOffline(true);
    await restartApp({ path: `/bookings/${booking.id}` });

    await pressButton("Copy: IBAN");

    expect(services.clipboard.copyText).toHaveBeenCalledWith(iban);
  });

  test("copies one reference text for the whole group", async () => {
    const fixture = await createCompanionFixture("bank_transfer");
    const { services } = await openAsAttendee(fixture);

    await pressButton("Copy: Payment reference");

    const expectedText = `${fixture.booking.paymentReference} ${fixture.companionBooking.paymentReference}`;
    expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText);
  });

  test("sees that a reported payment awaits the organisers", async () => {
    await openAsAttendee(await createTransferFixture());

    await pressButton("I've paid");

    expect(await screen.findByText("The organisers will check your payment")).toBeOnTheScreen();
  });

  test("is no longer asked to pay after reporting the payment", async () => {
    await openAsAttendee(await createTransferFixture());

    await pressButton("I've paid");

    expect(await screen.findByText(/^We expect your payment by/)).toBeOnTheScreen();
  });

  test("sees the bank details of a confirmed booking only on request", async () => {
    await openAsAttendee(await createTransferFixture({ paidCents: 10_000 }));
    await screen.findByText("Pay by transfer or Bizum");
    expect(screen.queryByText("Bizum")).toBeNull();

    await pressText("Pay by transfer or Bizum");

    expect(await screen.findByText("IBAN")).toBeOnTheScreen();
  });

  test("opens the entry code from the header of a confirmed booking", async () => {
    await openAsAttendee(await createTransferFixture({ paidCents: 10_000 }));

    await pressButton("Show the entry code");

    expect(await screen.findByLabelText("Your entry code")).toBeOnTheScreen();
  });

  test("cannot pay less than the minimum first payment by card", async () => {
    await openAsAttendee(await createTransferFixture());

    await pressButton("Pay by card instead");
    await fillField("Pay amount", "20");
    await pressButton("Pay by card");

    expect(await screen.findByRole("alert")).toHaveTextContent("The minimum payment is €50.00.");
  });

  test("retries a declined checkout for the whole group", async () => {
    const { services } = await openAsAttendee(await createCompanionFixture("card"));
    queueCheckoutOutcome(services, "fail");
    queueCheckoutOutcome(services, "succeed");

    await pressButton("Pay €200.00 by card");
    await pressButton("Try again");

    expect(await screen.findByText("You paid €200.00")).toBeOnTheScreen();
  });

  test("downloads a receipt with the organiser's address and the VAT from My receipts", async () => {
    const { attendee } = await fixtures.createBookingFixture({ paidCents: 11_000 });
    const { services } = await renderApp({ user: attendee, path: "/profile" });

    await pressText("My receipts");
    await pressButton(/^Download receipt/);

    const [{ html }] = services.pdfPrinter.sharePdf.mock.lastCall;
    expect(html).toMatch(/Calle Ancha 4 &lt;bajo&gt;.*VAT included \(10%\): €10\.00/s);
  });
});

describe("staff", () => {
  test("correct a mistyped IBAN and save it", async () => {
    await renderApp({ user: fixtures.staff, path: "/manage/organiser" });
    await fillField("IBAN", "de89 3704 0044 0532 0130 01");
    await pressButton("Save");
    await screen.findByText(/This IBAN isn't valid/);

    await fillField("IBAN", "de89 3704 0044 0532 0130 00");
    await pressButton("Save");

    await screen.findByText("Saved");
    expect((await fixtures.staff.get("/organiser-settings")).data.iban).toBe("DE89370400440532013000");
  });

  test("record a reported transfer from the dashboard's list", async () => {
    const { attendee, booking, event } = await createTransferFixture();
    await attendee.post(`/bookings/${booking.id}/payment-report`);
    await openEventTool(event);

    await pressText("Payments to check");
    await pressText("Ana García");
    await pressButton("Record a transfer or Bizum");
    await pressButton("Record payment");

    expect(await screen.findByText("€100.00 · Bank transfer")).toBeOnTheScreen();
  });

  test("accept a transfer below the minimum", async () => {
    const fixture = await createTransferFixture();
    const payment = { id: randomUUID(), amountCents: 2_000, method: "bizum", receivedDate: "2025-01-01" };
    await fixtures.staff.post(`/bookings/${fixture.booking.id}/bank-payments`, payment);
    await openAsStaff(fixture);

    await pressText("Accept as the first payment");
    await pressButton("Confirm the booking");

    expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
  });

  test("void an opening balance, which has no receipt", async () => {
    const { event } = await fixtures.createEventFixture();
    const table = "Name,Option,Already paid\nAna García,Single,60";
    await fixtures.staff.uploadFile(`/events/${event.id}/bookings/import`, table, "bookings.csv");
    const [booking] = (await fixtures.staff.get(`/events/${event.id}/bookings`)).data;
    await openAsStaff({ booking });

    await pressText("€60.00 · Opening balance");
    await pressText("Void payment");
    await fillField("Reason", "Never paid");
    await pressButton("Void €60.00");

    expect(await screen.findByText("€0 of €300 paid")).toBeOnTheScreen();
  });

  test("assign themselves from the cash sheet in one tap", async () => {
    await openAsStaff(await createTransferFixture());
    await pressButton("Record cash");

    await pressButton("Add me as a collaborator");

    expect(await screen.findByLabelText("Cash received")).toBeOnTheScreen();
  });
});

test("a collaborator holds a Bizum to their own phone", async () => {
  const { collaborator } = await createTransferFixture();
  await renderApp({ user: collaborator, path: "/cash" });

  await pressText("Ana García");
  await pressText("Bizum");
  await fillField("Bizum received on your phone", "60");
  await pressButton("Continue");
  await pressButton("Confirm €60.00");
  await pressButton("Done");

  expect(await screen.findByText("You hold €60.00")).toBeOnTheScreen();
});
