import { requireData, type ApiClient } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { Event } from "@rueda/shared/schemas/events";

/** Signs in as staff, because no other role can list a running event. */
export async function findRunningEventId({ baseUrl }: ApiClient): Promise<string | undefined> {
  const staff = await UserClient.signIn(baseUrl, testLogins.staff);
  const events = await requireData(staff.get<Event[]>("/events"));
  return events.find((event) => event.status === "running")?.id;
}
