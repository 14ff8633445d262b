import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { parseBookingNumber } from "@rueda/shared/rules/nameSearch";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { MIN_BEDS_PER_ROOM } from "@rueda/shared/schemas/events";

import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

function upgradeEvent(event: object) {
  return { venueAddress: null, conditions: null, minFirstPaymentCents: MIN_PAYMENT_CENTS, ...event };
}

function upgradeRoomOption(option: { priceCents: number }) {
  return {
    name: null,
    description: null,
    saleStatus: "on_sale",
    bedsPerRoom: MIN_BEDS_PER_ROOM,
    basePriceCents: option.priceCents,
    priceSteps: [],
    ...option
  };
}

function upgradeEventDetail(event: { roomOptions: { priceCents: number }[]; extras: object[] }) {
  return {
    busRoutes: [],
    hasDiscountCodes: false,
    ...upgradeEvent(event),
    roomOptions: event.roomOptions.map(upgradeRoomOption),
    extras: event.extras.map((extra) => ({ sizeStocks: null, requiresBed: false, ...extra }))
  };
}

type StoredBooking = { reference: string; event: object };

function upgradeBooking(booking: StoredBooking) {
  return {
    isAttendeeRegistered: true,
    origin: "self",
    bookedBy: null,
    roomOptionName: null,
    earlierRoomPrices: {},
    busSeats: [],
    discountCode: null,
    codeDiscountCents: 0,
    referrerId: null,
    minFirstPaymentCents: 0,
    paymentReference: formatPaymentReference(parseBookingNumber(booking.reference) ?? 0),
    paymentReportedAt: null,
    acceptedConditions: null,
    conditionsAcceptedAt: null,
    ...booking,
    event: upgradeEvent(booking.event)
  };
}

function upgradeBusRoute(route: object) {
  return { seatCount: null, priceCents: 0, booked: 0, ...route };
}

export function addSalesFields(storedState: PersistedState): PersistedState {
  let state = mapCachedResponses(storedState, ["getEvent"], upgradeEventDetail);
  state = mapCachedResponses(state, ["getEvents"], (events: object[]) => events.map(upgradeEvent));
  state = mapCachedResponses(state, ["listCrewAssignments"], (assignments: { event: object }[]) =>
    assignments.map((assignment) => ({ ...assignment, event: upgradeEvent(assignment.event) }))
  );
  state = mapCachedResponses(state, ["listBusRoutes"], (routes: object[]) => routes.map(upgradeBusRoute));
  return mapCachedResponses(state, ["getMyBookings"], (bookings: StoredBooking[]) =>
    bookings.map(upgradeBooking)
  );
}
