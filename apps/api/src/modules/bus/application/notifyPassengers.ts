import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { BusStop } from "@rueda/shared/schemas/bus";
import type { Language } from "@rueda/shared/schemas/fields";
import type { NotificationKind } from "@rueda/shared/schemas/notifications";
import { memoize } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyBookingOwners } from "../../bookings/index.ts";
import { requireRoute } from "../../busSchedule/index.ts";
import { requireEvent } from "../../events/index.ts";
import {
  formatStopTime,
  passengerNoticeTitles,
  type PassengerNoticeReason
} from "../domain/passengerTexts.ts";

const kindsByReason: Record<PassengerNoticeReason, NotificationKind> = {
  leavesTomorrow: "bus_reminder",
  leavesTonight: "bus_reminder",
  timeChanged: "bus_changed",
  stopChanged: "bus_changed"
};

interface PassengerNotice {
  reason: PassengerNoticeReason;
  /** The stop at which the passengers board from now on. */
  stop: BusStop;
  bookingIds: string[];
  actorId?: string;
}

/** Sends the route, stop and time. Sends nothing for a draft or a cancelled event. */
export async function notifyPassengers(
  transaction: Transaction,
  dependencies: Dependencies,
  { reason, stop, bookingIds, actorId }: PassengerNotice
): Promise<void> {
  if (bookingIds.length === 0) return;
  const event = await requireEvent(transaction, stop.eventId);
  if (!isEventScheduled(event)) return;

  const route = await requireRoute(transaction, stop.routeId);
  const kind = kindsByReason[reason];
  const getText = memoize((language: Language) => ({
    title: passengerNoticeTitles[language][reason],
    body: `${stop.name}, ${formatStopTime(stop.time, event.timeZone, language)}. ${route.name} · ${event.name}`
  }));
  await notifyBookingOwners(transaction, dependencies, {
    event,
    kind,
    bookingIds,
    getText,
    actorId,
    isEmailed: kind === "bus_changed"
  });
}
