import type { BusStop } from "@rueda/shared/schemas/bus";
import { max } from "date-fns/max";

import type { PassengerNoticeReason } from "./passengerTexts.ts";

/** Null when the edit needs no notice: it changes only the name, or corrects a departure in the past. */
export function getStopChangeReason(
  previous: BusStop,
  next: BusStop,
  now: Date
): PassengerNoticeReason | null {
  if (max([previous.time, next.time]) < now) return null;
  if (previous.lat !== next.lat || previous.lng !== next.lng) return "stopChanged";
  return previous.time === next.time ? null : "timeChanged";
}
