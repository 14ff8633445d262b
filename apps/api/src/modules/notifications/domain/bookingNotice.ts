import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";
import type { NotificationKind } from "@rueda/shared/schemas/notifications";

import type { NotificationText } from "./notificationText.ts";

export type NoticeBooking = Pick<Booking, "id" | "userId" | "bookedBy" | "origin" | "isAttendeeRegistered">;

export interface BookingNotice {
  event: Pick<Event, "id" | "name">;
  kind: NotificationKind;
  getText: (language: Language, bookingId: string) => NotificationText;
  /** A booker is not notified of their own action. */
  actorId?: string | null;
  /** Whether an account holder also gets an e-mail. The default depends on `kind`. */
  isEmailed?: boolean;
}
