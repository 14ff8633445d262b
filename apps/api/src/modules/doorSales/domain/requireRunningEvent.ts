import { isDuringEvent } from "@rueda/shared/rules/entry";
import { getEventStatus } from "@rueda/shared/rules/eventTime";

import { AppError } from "../../../appError.ts";
import type { EventRow } from "../../events/index.ts";

export function requireRunningEvent(event: EventRow, now: Date): void {
  const status = getEventStatus(event, now);
  if (status !== "draft" && status !== "cancelled" && isDuringEvent(event, now)) return;
  const message = `event ${event.id} has status ${status}, and door sales require a running event`;
  throw new AppError("EVENT_NOT_RUNNING", message, { reason: "door_sale" });
}
