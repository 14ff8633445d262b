import type { BoardingOutcome, Passenger, PassengerSeat } from "../schemas/boarding.ts";
import { getInvalidReason } from "./entry.ts";

export function findSeat({ seats }: Passenger, routeId: string): PassengerSeat | undefined {
  return seats.find((seat) => seat.routeId === routeId);
}

/** Returns a copy of `passenger` whose seat on `routeId` has `boarding`. */
export function applyBoarding(
  passenger: Passenger,
  routeId: string,
  boarding: PassengerSeat["boarding"]
): Passenger {
  const seats = passenger.seats.map((seat) => (seat.routeId === routeId ? { ...seat, boarding } : seat));
  return { ...passenger, seats };
}

/** The boarding rule of the server and of an offline phone. `passenger` is undefined for an unrecognised code. */
export function evaluateBoarding(
  passenger: Passenger | undefined,
  { id, routeId, scannedAt }: { id: string; routeId: string; scannedAt: string }
): BoardingOutcome {
  if (!passenger) return { result: "invalid", reason: "unknown_code" };
  const reason = getInvalidReason(passenger);
  if (reason) return { result: "invalid", reason, passenger };

  const seat = findSeat(passenger, routeId);
  if (!seat) {
    return { result: "invalid", reason: passenger.seats.length > 0 ? "other_route" : "no_seat", passenger };
  }
  if (seat.boarding) return { result: "used", boardedAt: seat.boarding.boardedAt, passenger };
  return {
    result: "valid",
    boardedAt: scannedAt,
    passenger: applyBoarding(passenger, routeId, { id, boardedAt: scannedAt })
  };
}
