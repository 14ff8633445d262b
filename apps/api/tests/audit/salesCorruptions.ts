import { createCode, createSeatRoute } from "../bookings/salesFixtures.ts";
import { createBookingFixture, createEventFixture } from "../support/harness.ts";

const shirt = {
  name: "T-shirt",
  priceCents: 2_000,
  sizes: ["M"],
  stock: 0,
  sizeStocks: [{ size: "M", stock: 10 }]
};
const eventFixture = await createEventFixture({ extras: [shirt] });
const route = await createSeatRoute(eventFixture.event);

// This booking also gives the counters of sizes, seats and codes a row to corrupt.
const { booking } = await createBookingFixture({
  eventFixture,
  extras: [{ extraId: eventFixture.extra.id, size: "M", qty: 1 }],
  busStopIds: [route.stops[0].id],
  discountCode: (await createCode(eventFixture.event, { percent: 10 })).code,
  paidCents: 5_000
});

function replaceValue(qualifiedColumn, condition, { storedValue, corruptValue }) {
  const [table, column] = qualifiedColumn.split(".");
  const buildUpdate = (value) => `update ${table} set ${column} = ${value} where ${condition}`;
  return [qualifiedColumn, { apply: buildUpdate(corruptValue), revert: buildUpdate(storedValue) }];
}

const isBooking = `id = '${booking.id}'`;

export const salesCorruptions = Object.fromEntries([
  replaceValue("room_inventory.booked", `room_option_id = '${booking.roomOptionId}'`, {
    storedValue: 1,
    corruptValue: 2
  }),
  replaceValue("booking_bus_seats.route_id", `booking_id = '${booking.id}'`, {
    storedValue: `'${route.id}'`,
    corruptValue: null
  }),
  replaceValue("bookings.is_attendee_registered", isBooking, { storedValue: true, corruptValue: false }),
  replaceValue("bookings.expires_at", isBooking, { storedValue: null, corruptValue: "now()" })
]);
