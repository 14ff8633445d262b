import type { ExportFilter } from "@rueda/shared/schemas/exports";

import type { Executor } from "../../../database/connection.ts";
import { listEventPassengers } from "../../boarding/index.ts";
import { compareText } from "../domain/sortRoomGuests.ts";

/** One row per seat, ordered by route, stop and name. */
export async function listPassengerRows(executor: Executor, eventId: string, { routeId }: ExportFilter) {
  const passengers = await listEventPassengers(executor, eventId);
  const rows = passengers.flatMap(({ name, reference, status, contact, seats }) =>
    seats
      .filter((seat) => routeId === undefined || seat.routeId === routeId)
      .map(({ routeName, stop, boarding }) => ({
        routeName,
        stopName: stop.name,
        departureAt: stop.time,
        name,
        phone: contact?.phone ?? null,
        reference,
        status,
        boardedAt: boarding?.boardedAt ?? null
      }))
  );
  return rows.sort(
    (first, second) =>
      compareText(first.routeName, second.routeName) ||
      compareText(first.departureAt, second.departureAt) ||
      compareText(first.stopName, second.stopName) ||
      compareText(first.name, second.name)
  );
}
