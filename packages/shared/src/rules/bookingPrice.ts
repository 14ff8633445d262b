import { sumBy } from "es-toolkit";

import type { Booking, BookingExtra } from "../schemas/bookings.ts";

type PricedExtra = Pick<BookingExtra, "priceCents" | "qty">;
export type GrantedDiscount = Pick<Booking, "grantedRoomDiscountCents" | "grantedExtrasDiscountCents">;

interface PriceInput extends Partial<GrantedDiscount> {
  roomPriceCents: number;
  extras: PricedExtra[];
}

export function calculateExtrasCents(extras: PricedExtra[]): number {
  return sumBy(extras, (extra) => extra.priceCents * extra.qty);
}

/** The price of a bed and its extras, before any discount. */
export function calculateSubtotalCents(roomPriceCents: number, extras: PricedExtra[]): number {
  return roomPriceCents + calculateExtrasCents(extras);
}

/** A discount is granted on the bed, and whatever exceeds the bed's price on the extras. */
export function splitDiscount(discountCents: number, roomPriceCents: number): GrantedDiscount {
  const grantedRoomDiscountCents = Math.min(discountCents, roomPriceCents);
  return { grantedRoomDiscountCents, grantedExtrasDiscountCents: discountCents - grantedRoomDiscountCents };
}

/**
 * Each part of a granted discount applies up to the current price of its items. What a cheaper bed
 * leaves unused therefore never pays for extras, and applies again to a more expensive bed.
 */
export function calculateBookingPrice({
  roomPriceCents,
  extras,
  grantedRoomDiscountCents = 0,
  grantedExtrasDiscountCents = 0
}: PriceInput) {
  const discountCents =
    Math.min(grantedRoomDiscountCents, roomPriceCents) +
    Math.min(grantedExtrasDiscountCents, calculateExtrasCents(extras));
  const totalCents = calculateSubtotalCents(roomPriceCents, extras) - discountCents;
  return { roomPriceCents, grantedRoomDiscountCents, grantedExtrasDiscountCents, discountCents, totalCents };
}
