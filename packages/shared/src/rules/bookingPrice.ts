import { sumBy } from "es-toolkit";

import type { Booking, BookingExtra } from "../schemas/bookings.ts";
import type { BusSeat } from "../schemas/busSeats.ts";
import type { DiscountTerms } from "../schemas/discountCodes.ts";

type PricedExtra = Pick<BookingExtra, "priceCents" | "qty">;
type CodeDiscount = Pick<DiscountTerms, "percent" | "amountCents">;
export type PricedSeat = Pick<BusSeat, "priceCents">;
export type GrantedDiscount = Pick<Booking, "grantedRoomDiscountCents" | "grantedExtrasDiscountCents">;

interface PriceInput extends Partial<GrantedDiscount> {
  roomPriceCents: number;
  extras: PricedExtra[];
  busSeats?: PricedSeat[];
  discountCode?: CodeDiscount | null;
}

export function calculateExtrasCents(extras: PricedExtra[]): number {
  return sumBy(extras, (extra) => extra.priceCents * extra.qty);
}

export function calculateSeatsCents(busSeats: PricedSeat[]): number {
  return sumBy(busSeats, (seat) => seat.priceCents);
}

/** A code reduces the option's price only. A percentage is rounded to the nearest cent. */
export function calculateCodeDiscountCents(
  roomPriceCents: number,
  discountCode: CodeDiscount | null
): number {
  if (discountCode?.percent) return Math.round((roomPriceCents * discountCode.percent) / 100);
  return Math.min(discountCode?.amountCents ?? 0, roomPriceCents);
}

/** Staff grant a discount on what a code leaves of the option's price, and the excess on extras and seats. */
export function splitDiscount(discountCents: number, netRoomPriceCents: number): GrantedDiscount {
  const grantedRoomDiscountCents = Math.min(discountCents, netRoomPriceCents);
  return { grantedRoomDiscountCents, grantedExtrasDiscountCents: discountCents - grantedRoomDiscountCents };
}

/**
 * Each part of a granted discount applies up to the current price of its items. What a cheaper bed
 * leaves unused therefore never pays for extras, and applies again to a more expensive bed.
 */
export function calculateBookingPrice({
  roomPriceCents,
  extras,
  busSeats = [],
  discountCode = null,
  grantedRoomDiscountCents = 0,
  grantedExtrasDiscountCents = 0
}: PriceInput) {
  const codeDiscountCents = calculateCodeDiscountCents(roomPriceCents, discountCode);
  const netRoomPriceCents = roomPriceCents - codeDiscountCents;
  const extrasAndSeatsCents = calculateExtrasCents(extras) + calculateSeatsCents(busSeats);
  const discountCents =
    Math.min(grantedRoomDiscountCents, netRoomPriceCents) +
    Math.min(grantedExtrasDiscountCents, extrasAndSeatsCents);
  return {
    roomPriceCents,
    codeDiscountCents,
    grantedRoomDiscountCents,
    grantedExtrasDiscountCents,
    discountCents,
    totalCents: netRoomPriceCents + extrasAndSeatsCents - discountCents
  };
}
