import { renderApp } from "./renderApp";
import { fixtures } from "./testApi";

/** Launches the app as staff on the event's dashboard, or on a `toolPath` below it, such as `/edit`. */
export function openEventTool(event, toolPath = "") {
  return renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}${toolPath}` });
}
