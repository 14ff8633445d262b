import { skipToken } from "@reduxjs/toolkit/query/react";
import { getEventStatus } from "@rueda/shared/rules/eventTime";
import { eventsApi } from "../../api/eventsApi";
import { useNow } from "../useNow";

/** True once the cached event has finished by the phone's clock, or is cancelled. Sends no request. */
export function useHasSharingEnded(eventId: string | undefined): boolean {
  const now = useNow();
  const { currentData: event } = eventsApi.endpoints.getEvent.useQueryState(eventId ?? skipToken);
  return event !== undefined && ["finished", "cancelled"].includes(getEventStatus(event, now));
}
