import { randomUUID } from "node:crypto";

import { createBookingFixture, createUser, requireData, staff } from "../support/harness.ts";

export function offerTransfer({ attendee, booking }, email) {
  return attendee.post(`/bookings/${booking.id}/transfers`, { id: randomUUID(), email });
}

export function setState(user, { transfer }, state) {
  return user.patch(`/transfers/${transfer.id}`, { state });
}

/** The transfer of a €300 booking with €100 paid, advanced to `state`. */
export async function createTransferFixture(state) {
  const bookingFixture = await createBookingFixture({ paidCents: 10_000 });
  const recipient = await createUser({ name: "Bea Soler" });
  const transfer = await requireData(offerTransfer(bookingFixture, recipient.user.email));
  const fixture = { ...bookingFixture, recipient, transfer };
  if (state !== "offered") await requireData(setState(recipient, fixture, "accepted"));
  if (state === "approved") await requireData(setState(staff, fixture, "approved"));
  return fixture;
}
