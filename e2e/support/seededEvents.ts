import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { Event } from "@rueda/shared/schemas/events";

/** Signs in as staff, because the event list of other roles holds only events that are on sale. */
export async function getRunningEvent({ baseUrl }: ApiClient): Promise<Event> {
  const staff = await UserClient.signIn(baseUrl, testLogins.staff);
  const events = await requireData(staff.get<Event[]>("/events"));
  const runningEvent = events.find((event) => event.status === "running");
  if (!runningEvent) throw new Error("the seed has no event with status running");
  return runningEvent;
}
