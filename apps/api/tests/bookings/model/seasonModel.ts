import { sumBy } from "es-toolkit";

export const SHIRT_CENTS = 2_000;
export const SHIRT_STOCK = 6;

/** What one booking should look like, computed without any of the product's rules. */
export class ModelBooking {
  shirtCount = 0;
  roomDiscountCents = 0;
  shirtDiscountCents = 0;
  refundedCents = 0;
  retainedCents = 0;
  /** Counts the changes that must invalidate an open form. */
  revision = 0;
  /** What each client last loaded, by client index. */
  views = [];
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
    const roomCents = Math.max(0, this.roomOption.priceCents - this.roomDiscountCents);
    return roomCents + Math.max(0, this.shirtCount * SHIRT_CENTS - this.shirtDiscountCents);
  }

  get discountCents() {
    return this.subtotalCents - this.totalCents;
  }

  get paidCents() {
    return sumBy(this.payments, (payment) => payment.amountCents);
  }

  get netPaidCents() {
    return this.paidCents - this.refundedCents - this.retainedCents;
  }

  get outstandingCents() {
    return this.closedStatus ? 0 : Math.max(0, this.totalCents - this.netPaidCents);
  }

  get refundDueCents() {
    return this.closedStatus ? this.netPaidCents : Math.max(0, this.netPaidCents - this.totalCents);
  }

  get status() {
    if (this.closedStatus) return this.closedStatus;
    if (this.outstandingCents === 0) return "paid";
    return this.netPaidCents > 0 || this.discountCents >= this.roomOption.priceCents
      ? "confirmed"
      : "pending";
  }

  get userId() {
    return this.owner.id;
  }

  copyWith(changes) {
    return Object.assign(new ModelBooking(), this, changes);
  }
}

export class SeasonModel {
  bookings = [];

  constructor(event) {
    this.event = event;
  }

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
