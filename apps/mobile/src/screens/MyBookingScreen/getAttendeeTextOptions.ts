import type { Booking } from "@rueda/shared/schemas/bookings";

/** Selects the `_named` variant of a text, which names the attendee, when the attendee is not the user. */
export function getAttendeeTextOptions({ isAttendeeRegistered, attendeeName }: Booking) {
  return { context: isAttendeeRegistered ? undefined : ("named" as const), name: attendeeName };
}
