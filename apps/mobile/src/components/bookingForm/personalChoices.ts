import { createBookingRequestSchema, type PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { sumBy } from "es-toolkit";
import { z } from "zod";

import { priceBusStops } from "../bookings/priceBusStops";

/** The pickers produce only valid values, and `buildPriceQuote` omits those that are no longer offered. */
export const choicesSchema = z.custom<PersonalChoices>();

/** The fields that the dancer's form and Add booking share. */
export const orderFieldsSchema = createBookingRequestSchema
  .pick({ instalmentCount: true, method: true, collaboratorId: true })
  .extend({ choices: choicesSchema });

export function createChoices(bookingId: string, roomOptionId = ""): PersonalChoices {
  return { id: bookingId, roomOptionId, roommateName: "", extras: [], busStopIds: [] };
}

/** What one person can book once `otherChoices`, those of the rest of the order, have been reserved. */
export function getRemainingOffer(event: EventDetail, otherChoices: PersonalChoices[]): EventDetail {
  const selections = otherChoices.flatMap((choices) => choices.extras);
  const seats = otherChoices.flatMap(({ busStopIds = [] }) => priceBusStops(busStopIds, event.busRoutes));

  // Only the responses for staff contain options that are off sale.
  const roomOptions = event.roomOptions
    .filter((option) => option.saleStatus !== "off_sale")
    .map((option) => {
      const bedCount = otherChoices.filter(({ roomOptionId }) => roomOptionId === option.id).length;
      return { ...option, booked: Math.min(option.booked + bedCount, option.capacity) };
    });

  const extras = event.extras.map((extra) => {
    const lines = selections.filter(({ extraId }) => extraId === extra.id);
    const subtractUnits = (stock: number, size?: string) =>
      Math.max(0, stock - sumBy(lines, (line) => (size === undefined || line.size === size ? line.qty : 0)));
    const sizeStocks = extra.sizeStocks?.map(({ size, stock }) => ({
      size,
      stock: subtractUnits(stock, size)
    }));
    return { ...extra, stock: subtractUnits(extra.stock), sizeStocks: sizeStocks ?? null };
  });

  const busRoutes = event.busRoutes.map((route) => {
    const seatCount = seats.filter(({ routeId }) => routeId === route.id).length;
    return { ...route, booked: Math.min(route.booked + seatCount, route.seatCount) };
  });

  return { ...event, roomOptions, extras, busRoutes };
}
