import type { User } from "@rueda/shared/schemas/accounts";
import type {
  AttendeeProfile,
  AttendeeQuery,
  ConnectionListItem,
  ListedAttendee
} from "@rueda/shared/schemas/attendees";

import { createNotFoundError } from "../../../appError.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireParticipant } from "../../bookings/index.ts";
import {
  findReachableAttendee,
  listOpenConnections,
  searchListedAttendees
} from "../infrastructure/attendeeViews.ts";

interface EventInput {
  user: User;
  eventId: string;
}

export async function listAttendees(
  { database }: Dependencies,
  { user, ...search }: AttendeeQuery & EventInput
): Promise<Page<ListedAttendee>> {
  await requireParticipant(database, search.eventId, user);
  return searchListedAttendees(database, { ...search, viewerId: user.id });
}

export async function getAttendee(
  { database }: Dependencies,
  { user, eventId, userId }: EventInput & { userId: string }
): Promise<AttendeeProfile> {
  await requireParticipant(database, eventId, user);
  const attendee = await findReachableAttendee(database, { eventId, viewerId: user.id }, userId);
  if (!attendee?.isProfileVisible) throw createNotFoundError("attendee", userId);
  return attendee;
}

export async function listConnections(
  { database }: Dependencies,
  { user, eventId }: EventInput
): Promise<ConnectionListItem[]> {
  await requireParticipant(database, eventId, user);
  return listOpenConnections(database, { eventId, viewerId: user.id });
}
