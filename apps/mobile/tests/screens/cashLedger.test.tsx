import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { fillField, pressButton, pressText } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

/** A collaborator who has collected €300, of which €50 is voided. */
async function createLedgerFixture() {
  const fixture = await fixtures.createBookingFixture({ totalCents: 50_000 });
  const { booking, collaborator } = fixture;
  await collaborator.createCashPayment(booking.id, { amountCents: 25_000 });
  const { data: payment } = await collaborator.createCashPayment(booking.id, { amountCents: 5_000 });
  await fixtures.staff.post(`/payments/${payment.id}/void`, { note: "Typo" });
  return fixture;
}

function waitForMetrics(expectedMetrics: Record<string, string>) {
  return waitFor(() => {
    for (const [label, amount] of Object.entries(expectedMetrics)) {
      expect(screen.getByText(label).parent).toHaveTextContent(label + amount);
    }
  });
}

test("shows €50 held on both screens after €300 collected, €50 voided and €200 handed over", async () => {
  const expectedMetrics = {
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
  await waitForMetrics(expectedMetrics);

  await renderApp({ user: collaborator, path: "/cash" });
  await pressText("You hold €50.00");
  await waitForMetrics(expectedMetrics);
});

test("counts a voided handover as held again", async () => {
  const { event, collaborator } = await createLedgerFixture();
  const handover = { id: randomUUID(), amountCents: 20_000 };
  await fixtures.staff.post(`/events/${event.id}/cash-accounts/${collaborator.id}/handovers`, handover);
  await renderApp({ user: fixtures.staff, path: `/events/${event.id}/cash/${collaborator.id}` });

  await pressButton("Void the handover of €200.00");
  await pressButton("Void handover");

  await waitForMetrics({ "Still held": "€250.00" });
});

test("lists a collaborator's payments in their account", async () => {
  const { event, collaborator } = await createLedgerFixture();

  await renderApp({ user: collaborator, path: `/events/${event.id}/cash/${collaborator.id}` });

  expect(await screen.findByText("€250.00 · Ana García")).toBeOnTheScreen();
});

test("refuses a handover that a colleague recorded while the sheet was open", async () => {
  const { event, collaborator } = await createLedgerFixture();
  await renderApp({ user: fixtures.staff, path: `/events/${event.id}/cash/${collaborator.id}` });
  await pressButton("Record a handover");
  await fillField("Cash you received", "100");
  const handover = { id: randomUUID(), amountCents: 10_000 };
  await fixtures.staff.post(`/events/${event.id}/cash-accounts/${collaborator.id}/handovers`, handover);
  await screen.findByText("€150.00", { includeHiddenElements: true });

  await pressButton("Confirm handover");

  expect(await screen.findByRole("alert")).toHaveTextContent(/changed from €250.00 to €150.00/);
});

test("asks again when the balance changes while cash is being recorded", async () => {
  const { attendee, booking, collaborator } = await createLedgerFixture();
  await renderApp({ user: collaborator, path: "/cash" });
  await pressText("Ana García");
  await fillField("Cash received", "100");
  await pressButton("Continue");
  await attendee.payByCard(booking.id, 10_000);

  await pressButton("Confirm €100.00");
  await screen.findByText(/changed from €250.00 to €150.00/);
  await pressButton("Confirm €100.00");

  expect(await screen.findByText("€100.00 recorded")).toBeOnTheScreen();
});
