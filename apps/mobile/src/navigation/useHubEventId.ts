import { createContext, use } from "react";

export const HubEventIdContext = createContext<string | null>(null);

/** A tab that is opened from the tab bar does not receive the parameters of its parent route. */
export function useHubEventId(): string {
  const eventId = use(HubEventIdContext);
  if (eventId === null) throw new Error("useHubEventId was called outside HubTabs");
  return eventId;
}
