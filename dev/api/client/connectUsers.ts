import type { Connection } from "@rueda/shared/schemas/attendees";

import { requireData } from "./ApiClient.ts";
import type { UserClient } from "./UserClient.ts";

/** Creates an accepted connection. Both users need a confirmed booking for the event. */
export async function connectUsers(
  eventId: string,
  sender: UserClient,
  recipient: UserClient
): Promise<Connection> {
  const { id } = await requireData(
    sender.post<Connection>(`/events/${eventId}/connections`, { toUserId: recipient.id })
  );
  return requireData(recipient.patch<Connection>(`/connections/${id}`, { state: "accepted" }));
}
