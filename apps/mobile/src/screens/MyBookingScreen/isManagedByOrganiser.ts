import type { Booking } from "@rueda/shared/schemas/bookings";

/** True when the user controls `booking` as staff or a collaborator, not as a dancer. */
export function isManagedByOrganiser({ isAttendeeRegistered, origin }: Booking): boolean {
  return !isAttendeeRegistered && origin !== "companion";
}
