import { getRemainingOffer } from "../../src/components/bookingForm/personalChoices";
import { buildOrderQuote } from "../../src/screens/BookingFormScreen/buildOrderQuote";

const now = new Date("2030-01-10T12:00:00Z");
const option = { name: null, saleStatus: "on_sale", capacity: 2, booked: 0 };
const sizeStocks = [
  { size: "M", stock: 1 },
  { size: "L", stock: 4 }
];
const event = {
  timeZone: "Europe/Madrid",
  startDate: "2030-09-06",
  lastDueDate: "2030-08-30",
  maxInstalments: 4,
  minFirstPaymentCents: 100,
  cardHoldMinutes: 60,
  cashHoldDays: 7,
  roomOptions: [
    { ...option, id: "single", type: "single", priceCents: 30_000, booked: 1 },
    { ...option, id: "pass", type: "pass", priceCents: 4_500 },
    { ...option, id: "withdrawn", type: "pass", priceCents: 1_000, saleStatus: "off_sale" }
  ],
  extras: [
    {
      id: "night",
      name: "Extra night",
      priceCents: 6_000,
      sizes: [],
      stock: 5,
      sizeStocks: null,
      requiresBed: true
    },
    {
      id: "shirt",
      name: "T-shirt",
      priceCents: 2_000,
      sizes: ["M", "L"],
      stock: 5,
      sizeStocks,
      requiresBed: false
    }
  ],
  busRoutes: [
    { id: "route", name: "Madrid", priceCents: 3_500, seatCount: 1, booked: 0, stops: [{ id: "stop" }] }
  ]
};

function buildChoices(id, roomOptionId, fields = {}) {
  return { id, roomOptionId, extras: [], ...fields };
}

/** Quotes a card order in which the user books the single room. */
function quoteWithCompanion(companionChoices, { eventFields = {}, instalmentCount = 1, codeOffer } = {}) {
  const values = {
    choices: buildChoices("own", "single"),
    companions: [{ name: "Luis", choices: companionChoices }],
    method: "card",
    instalmentCount
  };
  return buildOrderQuote({ ...event, ...eventFields }, values, codeOffer, now);
}

describe("buildOrderQuote", () => {
  test("returns null when two people select the last bed", () => {
    expect(quoteWithCompanion(buildChoices("other", "single"))).toBeNull();
  });

  test("returns null for an option that is off sale", () => {
    expect(quoteWithCompanion(buildChoices("other", "withdrawn"))).toBeNull();
  });

  test("omits an extra that requires a bed from a pass", () => {
    const quote = quoteWithCompanion(
      buildChoices("other", "pass", { extras: [{ extraId: "night", qty: 1 }] })
    );

    expect(quote.companionQuotes).toMatchObject([{ totalCents: 4_500, requestChoices: { extras: [] } }]);
  });

  test("applies a code only to the people whose option it covers", () => {
    const codeOffer = { code: "PASS", percent: 20, amountCents: null, roomOptionIds: ["pass"] };

    const quote = quoteWithCompanion(buildChoices("other", "pass"), { codeOffer });

    expect(quote).toMatchObject({ appliedCode: "PASS", totalCents: 30_000 + 3_600 });
  });

  test("excludes a free booking from the checkout", () => {
    const codeOffer = { code: "FREE", percent: 100, amountCents: null, roomOptionIds: ["pass"] };

    const quote = quoteWithCompanion(buildChoices("other", "pass"), { codeOffer });

    expect(quote.checkoutParts).toEqual([
      { booking: { id: "own", outstandingCents: 30_000 }, amountCents: 30_000 }
    ]);
  });

  test("caps minFirstPaymentCents at each booking's total", () => {
    const eventFields = { minFirstPaymentCents: 20_000 };

    const quote = quoteWithCompanion(buildChoices("other", "pass"), { eventFields, instalmentCount: 2 });

    expect(quote.minPaymentCents).toBe(24_500);
    expect(quote.instalments.map(({ amountCents }) => amountCents)).toEqual([24_500, 10_000]);
  });
});

describe("getRemainingOffer", () => {
  test("subtracts another person's extra from the stock of its size", () => {
    const choices = buildChoices("other", "pass", { extras: [{ extraId: "shirt", size: "M", qty: 1 }] });

    const { extras } = getRemainingOffer(event, [choices]);

    expect(extras[1]).toMatchObject({ stock: 4, sizeStocks: [{ stock: 0 }, { stock: 4 }] });
  });

  test("counts another person's seat as booked", () => {
    const { busRoutes } = getRemainingOffer(event, [buildChoices("other", "pass", { busStopIds: ["stop"] })]);

    expect(busRoutes).toMatchObject([{ booked: 1 }]);
  });
});
