import type { Booking } from "@rueda/shared/schemas/bookings";

import { isManagedByOrganiser } from "./isManagedByOrganiser";

/** A dancer adds extras and seats while sales are open. Staff and collaborators can do so afterwards too. */
export function canAddItems(booking: Booking): boolean {
  return booking.event.status === "open" || isManagedByOrganiser(booking);
}
