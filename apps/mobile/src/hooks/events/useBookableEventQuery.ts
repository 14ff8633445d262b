import { summarizeAvailability } from "@rueda/shared/rules/availability";
import { addHeldRole } from "@rueda/shared/rules/danceRoles";
import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { WaitlistEntry } from "@rueda/shared/schemas/waitlist";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetMyWaitlistEntriesQuery } from "../../api/waitlistApi";
import { useRefetchOnReturn } from "../changes/useRefetchOnReturn";

export function useWaitlistEntry(eventId: string) {
  return useGetMyWaitlistEntriesQuery().data?.find((entry) => entry.eventId === eventId);
}

/** A held bed stays bookable after sales have ended, and is then the only option. */
function applyHold(
  event: EventDetail,
  { roomOptionId: heldOptionId, danceRole }: WaitlistEntry
): EventDetail {
  if (!isEventScheduled(event)) return event;
  const roomOptions = event.roomOptions
    .filter((option) => event.status === "open" || option.id === heldOptionId)
    .map((option) => (option.id === heldOptionId ? { ...option, booked: option.booked - 1 } : option));
  const roleAllowance = addHeldRole(event.roleAllowance, danceRole);
  return { ...event, ...summarizeAvailability(roomOptions), roomOptions, roleAllowance, status: "open" };
}

/** The event as this user can book it: a bed that the waiting list holds for them counts as available. */
export function useBookableEventQuery(eventId: string) {
  const eventQuery = useGetEventQuery(eventId);
  useRefetchOnReturn(eventQuery);
  const { currentData: event, error, isFetching, refetch } = eventQuery;
  const entry = useWaitlistEntry(eventId);

  const data = event && entry?.heldUntil ? applyHold(event, entry) : event;
  return { data, currentData: data, error, isFetching, refetch };
}
