/** The paths that the server renders as public pages, and that open the app where it is installed. */
export const EVENT_LINK_PREFIX = "/e/";

export function buildEventLinkPath(eventId: string, discountCode?: string): string {
  const path = EVENT_LINK_PREFIX + eventId;
  return discountCode ? `${path}?${new URLSearchParams({ code: discountCode })}` : path;
}
