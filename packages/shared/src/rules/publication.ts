import type { EventDetail } from "../schemas/events.ts";

export type PublicationRequirement = "description" | "roomOption";

export function listMissingRequirements(
  event: Pick<EventDetail, "description" | "roomOptions">
): PublicationRequirement[] {
  const missing: PublicationRequirement[] = [];
  if (event.description === "") missing.push("description");
  if (event.roomOptions.length === 0) missing.push("roomOption");
  return missing;
}
