import { fixtures } from "./testApi";

/** Two €300 bookings: María has paid €100 and Jonas has paid in full. */
export async function createSalesFixture() {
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
