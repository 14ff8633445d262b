import { isHubOpen } from "@rueda/shared/rules/eventTime";
import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { Event } from "@rueda/shared/schemas/events";

import { useGetEventsQuery } from "../../api/eventsApi";
import { useCurrentUser } from "../accounts/useCurrentUser";

/** Every published event whose hub is open. Empty unless the user is staff. */
export function useStaffHubEvents(now: Date): Event[] {
  const { role } = useCurrentUser();
  const { currentData: events = [] } = useGetEventsQuery({ scope: "all" }, { skip: role !== "staff" });
  return events.filter((event) => isEventScheduled(event) && isHubOpen(event, now));
}
