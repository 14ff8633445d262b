import { sumBy } from "es-toolkit";

export const SHIRT_CENTS = 2_000;
export const SHIRT_STOCK = 6;

/** What one booking should look like, computed without any of the product's rules. */
export class ModelBooking {
  shirtCount = 0;
  discountCents = 0;
  /** Succeeded payments that are not voided. */
  payments = [];
  /** `cancelled`, `expired` or null. */
  closedStatus = null;

  constructor(id, owner, roomOption) {
    Object.assign(this, { id, owner, roomOption });
  }

  get subtotalCents() {
    return this.roomOption.priceCents + this.shirtCount * SHIRT_CENTS;
  }

  get totalCents() {
    return this.subtotalCents - this.discountCents;
  }

  get paidCents() {
    return sumBy(this.payments, (payment) => payment.amountCents);
  }

  get outstandingCents() {
    return this.closedStatus ? 0 : Math.max(0, this.totalCents - this.paidCents);
  }

  get refundDueCents() {
    return this.closedStatus ? this.paidCents : Math.max(0, this.paidCents - this.totalCents);
  }

  get status() {
    if (this.closedStatus) return this.closedStatus;
    if (this.outstandingCents === 0) return "paid";
    return this.paidCents > 0 || this.discountCents >= this.roomOption.priceCents ? "confirmed" : "pending";
  }
}

export class SeasonModel {
  bookings = [];

  get activeBookings() {
    return this.bookings.filter((booking) => !booking.closedStatus);
  }

  get remainingShirtCount() {
    return SHIRT_STOCK - sumBy(this.activeBookings, (booking) => booking.shirtCount);
  }

  hasActiveBooking(user) {
    return this.activeBookings.some((booking) => booking.owner === user);
  }

  hasFreeBed(roomOption) {
    return (
      this.activeBookings.filter((booking) => booking.roomOption === roomOption).length < roomOption.capacity
    );
  }
}
