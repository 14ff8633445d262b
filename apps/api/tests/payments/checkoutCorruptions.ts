import { randomUUID } from "node:crypto";

import { requireData } from "../support/harness.ts";
import { createCompanionFixture } from "./paymentFixtures.ts";

const { attendee, booking, companionBooking } = await createCompanionFixture();
const payments = [booking, companionBooking].map(({ id }) => ({
  id: randomUUID(),
  bookingId: id,
  amountCents: 10_000
}));
const payment = await requireData(attendee.post("/card-payments", { payments }));

const buildUpdate = (state) => `update payments set state = '${state}' where id = '${payment.id}'`;

export const checkoutCorruptions = {
  "outcomes per checkout": { apply: buildUpdate("failed"), revert: buildUpdate("pending") }
};
