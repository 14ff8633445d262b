import { getEventStatus } from "@rueda/shared/rules/eventTime";

import { AppError } from "../../../appError.ts";
import type { EventRow } from "../../events/index.ts";

export function isSharingAllowed(event: EventRow, now: Date): boolean {
  return getEventStatus(event, now) === "running";
}

export function requireSharingAllowed(event: EventRow, now: Date): void {
  if (isSharingAllowed(event, now)) return;
  throw new AppError("EVENT_NOT_RUNNING", `event ${event.id} has status ${getEventStatus(event, now)}`);
}
