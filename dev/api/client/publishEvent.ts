import type { CreateEventRequest, EventDetail, EditableStatus } from "@rueda/shared/schemas/events";
import type { ExtraRequest, RoomOptionRequest } from "@rueda/shared/schemas/inventoryRequests";

import { requireData } from "./ApiClient.ts";
import type { UserClient } from "./UserClient.ts";

export interface EventDefinition extends CreateEventRequest {
  status?: EditableStatus;
  roomOptions: RoomOptionRequest[];
  extras: ExtraRequest[];
  collaboratorIds: string[];
}

/** Creates an event with its offer and collaborators, and sets its status (`open` by default). */
export async function publishEvent(staff: UserClient, definition: EventDefinition): Promise<EventDetail> {
  const { status = "open", roomOptions, extras, collaboratorIds, ...fields } = definition;
  const { id } = await requireData(staff.post<EventDetail>("/events", fields));
  for (const roomOption of roomOptions)
    await requireData(staff.post(`/events/${id}/room-options`, roomOption));
  for (const extra of extras) await requireData(staff.post(`/events/${id}/extras`, extra));
  for (const userId of collaboratorIds) await requireData(staff.put(`/events/${id}/collaborators/${userId}`));
  return requireData(staff.patch<EventDetail>(`/events/${id}`, { status }));
}
