import type { EventDetail } from "@rueda/shared/schemas/events";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

export interface PublicEvent {
  event: EventDetail;
  poster: { width: number; height: number; byteCounts: { full: number } } | undefined;
  sessions: ProgrammeSession[];
}
