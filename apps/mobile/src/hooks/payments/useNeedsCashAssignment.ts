import { useGetEventQuery } from "../../api/eventsApi";
import { useCurrentUser } from "../accounts/useCurrentUser";

/** True for staff who cannot record cash yet, because they are not collaborators of the event. */
export function useNeedsCashAssignment(eventId: string): boolean {
  const user = useCurrentUser();
  const { currentData: event } = useGetEventQuery(eventId, { skip: user.role !== "staff" });
  return event !== undefined && !event.collaborators.some(({ id }) => id === user.id);
}
