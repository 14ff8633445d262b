import assert from "node:assert/strict";
import { describe, test } from "node:test";

import {
  getCashAccount,
  getReceipts,
  recordOpeningBalance,
  recordRefund,
  voidPayment
} from "../payments/paymentFixtures.ts";
import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  requireData,
  staff
} from "../support/harness.ts";
import { readCsvExport, readXlsxExport } from "./exportFiles.ts";

/** A booking with a named €300 option, two extras, a bus seat and a collaborator's 10% code. €100 is paid. */
async function createSalesFixture() {
  const eventFixture = await createEventFixture({
    roomOptions: [{ type: "single", name: "Sea view", priceCents: 30_000, capacity: 5 }],
    extras: [
      { name: "Extra night", priceCents: 5_000, sizes: [], stock: 5, requiresBed: true },
      { name: "Gala dinner", priceCents: 2_000, sizes: [], stock: 5 }
    ]
  });
  const { event, collaborator } = eventFixture;
  const code = { code: "YOEL10", percent: 10, collaboratorId: collaborator.id, commissionPercent: 15 };
  await requireData(staff.post(`/events/${event.id}/discount-codes`, code));
  const route = await requireData(
    staff.post(`/events/${event.id}/bus-routes`, { name: "Madrid", seatCount: 46, priceCents: 4_000 })
  );
  const stop = await requireData(
    staff.post(`/bus-routes/${route.id}/stops`, {
      name: "Atocha",
      lat: 40.4,
      lng: -3.7,
      time: `${event.startDate}T08:00:00Z`
    })
  );
  return createBookingFixture({
    eventFixture,
    paidCents: 10_000,
    discountCode: "YOEL10",
    busStopIds: [stop.id],
    extras: event.extras.map((extra) => ({ extraId: extra.id, qty: 1 }))
  });
}

function getDashboard({ event }) {
  return requireData(staff.get(`/events/${event.id}/dashboard`));
}

describe("an option's name, a code and a seat", async () => {
  const fixture = await createSalesFixture();

  test("appear on the receipt", async () => {
    assert.partialDeepStrictEqual(await getReceipts(staff, fixture.booking), [
      { optionName: "Sea view", discountCode: "YOEL10", codeDiscountCents: 3_000, busRouteNames: ["Madrid"] }
    ]);
  });

  test("appear in the bookings export", async () => {
    assert.partialDeepStrictEqual(await readXlsxExport(fixture.event, "bookings"), [
      {
        Option: "Sea view",
        Code: "YOEL10",
        "Code discount": 30,
        "Referred by": "Yoel Marrero",
        Bus: "Madrid (Atocha)"
      }
    ]);
  });

  test("appear on the dashboard", async () => {
    assert.partialDeepStrictEqual(await getDashboard(fixture), {
      roomSales: [{ name: "Sea view", soldCount: 1 }],
      seatSales: [{ name: "Madrid", booked: 1, seatCount: 46 }],
      codeSales: [{ code: "YOEL10", referrerNames: ["Yoel Marrero"], bookingCount: 1, discountCents: 3_000 }]
    });
  });
});

test("lists only the extras that require a bed on the rooming list", async () => {
  const { event } = await createSalesFixture();

  assert.partialDeepStrictEqual(await readCsvExport(event, "rooming-list"), [
    { optionName: "Sea view", bedExtras: "1 × Extra night" }
  ]);
});

test("omits the columns of unused features from XLSX", async () => {
  const { event } = await createBookingFixture();

  const [row] = await readXlsxExport(event, "bookings");

  assert.deepEqual(
    ["Option", "Bus", "Code", "Opening balance"].filter((header) => header in row),
    []
  );
});

describe("a commission", () => {
  test("is a percentage of the money received, whoever collected it", async () => {
    assert.partialDeepStrictEqual(await getCashAccount(await createSalesFixture()), {
      commissionCents: 1_500,
      heldCents: 0
    });
  });

  test("excludes an opening balance", async () => {
    const fixture = await createSalesFixture();

    await recordOpeningBalance(fixture, 5_000);

    assert.equal((await getCashAccount(fixture)).commissionCents, 1_500);
  });

  test("excludes a refund", async () => {
    const fixture = await createSalesFixture();
    await cancelBooking(fixture);

    await requireData(recordRefund(fixture, { amountCents: 6_000 }));

    assert.equal((await getCashAccount(fixture)).commissionCents, 600);
  });

  test("stays in the ledger after its collaborator leaves the event", async () => {
    const { event, collaborator } = await createSalesFixture();

    await requireData(staff.delete(`/events/${event.id}/collaborators/${collaborator.id}`));

    assert.partialDeepStrictEqual(await requireData(staff.get(`/events/${event.id}/cash-accounts`)), [
      { commissionCents: 1_500 }
    ]);
  });
});

describe("an opening balance", () => {
  async function createOpeningBalanceFixture() {
    const fixture = await createBookingFixture({ paidCents: 10_000 });
    return { ...fixture, payment: await recordOpeningBalance(fixture, 5_000) };
  }

  test("is a stated part of the dashboard's collected amount", async () => {
    assert.partialDeepStrictEqual(await getDashboard(await createOpeningBalanceFixture()), {
      collectedCents: 15_000,
      openingBalanceCents: 5_000
    });
  });

  test("leaves the dashboard when it is voided", async () => {
    const fixture = await createOpeningBalanceFixture();

    await voidPayment(fixture.payment);

    assert.partialDeepStrictEqual(await getDashboard(fixture), {
      collectedCents: 10_000,
      openingBalanceCents: 0
    });
  });

  test("is a row without a receipt in the payments export", async () => {
    const { event } = await createOpeningBalanceFixture();

    assert.partialDeepStrictEqual((await readCsvExport(event, "payments")).at(-1), {
      method: "opening_balance",
      name: "Ana García",
      receiptNo: "",
      netAmount: "50"
    });
  });
});
