import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { listSeatOffers, lockStops, requireBookableStop } from "../../busSchedule/index.ts";
import type { InventoryItems } from "../domain/netInventoryChanges.ts";
import { updateBooking } from "../infrastructure/bookingRepository.ts";
import { listBusSeats, lockPassengerBookings, upsertBusSeats } from "../infrastructure/busSeatRepository.ts";
import { recordBookingHistory } from "../infrastructure/historyRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";
import { moveInventory } from "./moveInventory.ts";

interface PassengerMove {
  eventId: string;
  /** Stops of one route of the event. */
  fromStopIds: string[];
  toStopId: string;
  actorId: string;
}

/** Moves every passenger to a stop of any route, at the price that they paid. Returns their bookings. */
export async function movePassengers(
  transaction: Transaction,
  { eventId, fromStopIds, toStopId, actorId }: PassengerMove,
  now: Date
): Promise<BookingRow[]> {
  const { route, stop } = requireBookableStop(await listSeatOffers(transaction, eventId), toStopId);
  const bookings = await lockPassengerBookings(transaction, fromStopIds);
  // Before the counters, so that the caller can then delete the stops without a deadlock with a sale.
  await lockStops(transaction, fromStopIds);

  const movedBookings: BookingRow[] = [];
  const release: InventoryItems[] = [];
  for (const { id: bookingId, version } of bookings) {
    const seats = await listBusSeats(transaction, [bookingId]);
    const seat = seats.find((candidate) => candidate.stop && fromStopIds.includes(candidate.stop.id));
    // The seat may have been released while this transaction waited for the booking's lock.
    if (!seat) continue;
    if (seats.some(({ id, routeId }) => id !== seat.id && routeId === route.id)) {
      throw new AppError(
        "BUS_SEAT_DUPLICATE",
        `booking ${bookingId} already has a seat on bus route ${route.id}`
      );
    }

    await upsertBusSeats(transaction, [{ ...seat, routeId: route.id, routeName: route.name, stop }]);
    await recordBookingHistory(transaction, { bookingId, action: "bus_seats_changed", actorId }, now);
    movedBookings.push(await updateBooking(transaction, bookingId, { version: version + 1 }));
    release.push({ busSeats: [seat] });
  }

  const reserve = release.map(() => ({ busSeats: [{ routeId: route.id }] }));
  await moveInventory(transaction, { reserve, release });
  return movedBookings;
}
