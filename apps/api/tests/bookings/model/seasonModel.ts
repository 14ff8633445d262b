import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { sumBy } from "es-toolkit";

export const SHIRT_CENTS = 2_000;
export const SHIRT_STOCK = 6;
export const SEAT_CENTS = 3_500;
export const SEAT_COUNT = 2;
export const CODE_PERCENT = 15;
export const MAX_CODE_USES = 2;
export const MIN_FIRST_PAYMENT_CENTS = 5_000;

/** What one booking should look like, computed without any of the product's rules. */
export class ModelBooking {
  shirtCount = 0;
  hasSeat = false;
  hasCode = false;
  isAttendeeRegistered = true;
  canExpire = true;
  minimumCents = MIN_FIRST_PAYMENT_CENTS;
  roomDiscountCents = 0;
  extrasDiscountCents = 0;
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

  /** `fields` has at least `id`, `owner`, `roomOption` and `roomPrices`, the sold prices by option id. */
  constructor(fields) {
    Object.assign(this, fields);
  }

  get codeDiscountCents() {
    return this.hasCode ? Math.round((this.roomPrices[this.roomOption.id] * CODE_PERCENT) / 100) : 0;
  }

  get netRoomCents() {
    return this.roomPrices[this.roomOption.id] - this.codeDiscountCents;
  }

  get extrasCents() {
    return this.shirtCount * SHIRT_CENTS + (this.hasSeat ? SEAT_CENTS : 0);
  }

  get subtotalCents() {
    return this.netRoomCents + this.extrasCents;
  }

  get totalCents() {
    const roomCents = Math.max(0, this.netRoomCents - this.roomDiscountCents);
    return roomCents + Math.max(0, this.extrasCents - this.extrasDiscountCents);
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
    return this.netPaidCents >= this.minimumCents || this.discountCents >= this.netRoomCents
      ? "confirmed"
      : "pending";
  }

  /** The smallest card or cash payment. */
  get minPaymentCents() {
    const missingCents = this.status === "pending" ? this.minimumCents - this.netPaidCents : 0;
    return Math.min(Math.max(missingCents, 100), this.outstandingCents);
  }

  /** A change of items or discount. A total that was paid in full counts as the minimum. */
  applyChange(changes) {
    if (this.status === "paid" && this.netPaidCents > 0) {
      this.minimumCents = Math.min(this.minimumCents, this.netPaidCents);
    }
    Object.assign(this, changes, { revision: this.revision + 1 });
  }

  copyWith(changes) {
    return new ModelBooking({ ...this, ...changes });
  }
}

export class SeasonModel {
  bookings = [];

  constructor(event, clock) {
    Object.assign(this, { event, clock });
  }

  get today() {
    return getLocalDate(this.clock.now(), this.event.timeZone);
  }

  get activeBookings() {
    return this.bookings.filter((booking) => !booking.closedStatus);
  }

  get remainingShirtCount() {
    return SHIRT_STOCK - sumBy(this.activeBookings, (booking) => booking.shirtCount);
  }

  get remainingCodeUses() {
    return MAX_CODE_USES - this.activeBookings.filter((booking) => booking.hasCode).length;
  }

  get hasFreeSeat() {
    return this.activeBookings.filter((booking) => booking.hasSeat).length < SEAT_COUNT;
  }

  getCurrentPrice({ basePriceCents, priceSteps: [priceStep] }) {
    return priceStep && this.today >= priceStep.startDate ? priceStep.priceCents : basePriceCents;
  }

  hasActiveBooking(user) {
    return this.activeBookings.some((booking) => booking.isAttendeeRegistered && booking.owner === user);
  }

  countFreeBeds(roomOption) {
    return (
      roomOption.capacity - this.activeBookings.filter((booking) => booking.roomOption === roomOption).length
    );
  }
}
