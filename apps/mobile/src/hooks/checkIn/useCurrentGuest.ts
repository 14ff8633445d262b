import type { Guest } from "@rueda/shared/schemas/checkIn";

import { selectGuest } from "../../store/checkIn/checkInSelectors";
import { useAppSelector } from "../useAppStore";

/** The latest state of `guest` on this phone, queued scans included. */
export function useCurrentGuest(eventId: string, guest: Guest): Guest {
  return useAppSelector((state) => selectGuest(state, eventId, guest.bookingId)) ?? guest;
}
