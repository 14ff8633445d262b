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
import { requirePeopleAccess } from "./requirePeopleAccess.ts";

interface EventInput {
  user: User;
  eventId: string;
}

export async function listAttendees(
  dependencies: Dependencies,
  { user, ...search }: AttendeeQuery & EventInput
): Promise<Page<ListedAttendee>> {
  await requirePeopleAccess(dependencies, search.eventId, user);
  return searchListedAttendees(dependencies.database, { ...search, viewerId: user.id });
}

export async function getAttendee(
  dependencies: Dependencies,
  { user, eventId, userId }: EventInput & { userId: string }
): Promise<AttendeeProfile> {
  await requirePeopleAccess(dependencies, eventId, user);
  const attendee = await findReachableAttendee(dependencies.database, { eventId, viewerId: user.id }, userId);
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
