import type { EventDetail, RoomOption } from "../schemas/events.ts";

export type PublicationRequirement = "description" | "roomOption";

/** True for a published event that is not cancelled. */
export function isEventScheduled({ publicationStatus }: Pick<EventDetail, "publicationStatus">): boolean {
  return publicationStatus === "open" || publicationStatus === "closed";
}

/** A sold-out option counts, because it has a waiting list. */
export function hasBookableOption(roomOptions: Pick<RoomOption, "capacity">[]): boolean {
  return roomOptions.some((option) => option.capacity > 0);
}

export function listMissingRequirements(
  event: Pick<EventDetail, "description"> & { roomOptions: Pick<RoomOption, "capacity">[] }
): PublicationRequirement[] {
  const missing: PublicationRequirement[] = [];
  if (event.description === "") missing.push("description");
  if (!hasBookableOption(event.roomOptions)) missing.push("roomOption");
  return missing;
}
