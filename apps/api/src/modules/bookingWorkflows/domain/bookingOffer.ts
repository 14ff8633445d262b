import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import type { Extra } from "@rueda/shared/schemas/events";

import type { SeatOffer } from "../../busSchedule/index.ts";
import type { CollaboratorContact, EventRow, RoomOptionRow } from "../../events/index.ts";

/** What decides an order, read without a lock. A list that the order does not use may be incomplete. */
export interface BookingOffer {
  event: EventRow;
  roomOptions: RoomOptionRow[];
  extras: Extra[];
  busRoutes: SeatOffer[];
  collaborators: CollaboratorContact[];
  /** The booker's own entry, when the booker attends. */
  waitlistEntry: { id: string; roomOptionId: string; heldUntil: string | null } | null;
  /** Valid today. */
  discountCode?: DiscountCode;
}
