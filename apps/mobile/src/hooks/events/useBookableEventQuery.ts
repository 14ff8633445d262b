import { summariseAvailability } from "@rueda/shared/rules/availability";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetMyWaitlistEntriesQuery } from "../../api/waitlistApi";

export function useWaitlistEntry(eventId: string) {
  return useGetMyWaitlistEntriesQuery().data?.find((entry) => entry.eventId === eventId);
}

/** The event as this user can book it: a bed that the waiting list holds for them counts as free. */
export function useBookableEventQuery(eventId: string) {
  const { currentData: event, error, isFetching, refetch } = useGetEventQuery(eventId);
  const entry = useWaitlistEntry(eventId);

  const roomOptions = (event?.roomOptions ?? []).map((option) =>
    entry?.heldUntil && entry.roomOptionId === option.id ? { ...option, booked: option.booked - 1 } : option
  );
  const data = event && { ...event, ...summariseAvailability(roomOptions), roomOptions };
  return { data, currentData: data, error, isFetching, refetch };
}
