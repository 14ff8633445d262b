import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { getMaxDueDate } from "@rueda/shared/rules/instalments";
import type { EventMovePreview, EventMoveQuery } from "@rueda/shared/schemas/events";
import type { Language } from "@rueda/shared/schemas/fields";
import { difference, memoize } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  countBookingsToRefit,
  lockActiveBookings,
  notifyBookingOwners,
  refitDueDates,
  type BookingRow
} from "../../bookings/index.ts";
import { moveBusStops } from "../../bus/index.ts";
import { countBusStops } from "../../busSchedule/index.ts";
import {
  invalidateQuotes,
  listDutyHolderIds,
  requireEvent,
  resolveEventDates,
  type EventRow
} from "../../events/index.ts";
import { formatDayAndMonth, formatEventDays, notifyUsers } from "../../notifications/index.ts";
import { countProgrammeSessions, moveProgrammeSessions } from "../../programme/index.ts";
import { listWaitlistUserIds } from "../../waitlist/index.ts";
import { dueDatesMovedTexts, eventMovedTexts } from "../domain/moveTexts.ts";
import { planEventMove } from "../domain/planEventMove.ts";
import { countActiveBookings } from "../infrastructure/eventBookingViews.ts";

export async function previewEventMove(
  { database, clock }: Dependencies,
  { eventId, ...changes }: EventMoveQuery & { eventId: string }
): Promise<EventMovePreview> {
  const now = clock.now();
  const previous = await requireEvent(database, eventId);
  const event = { ...previous, ...changes, ...resolveEventDates(previous, changes) };
  const { scheduleMove, shouldRefitDueDates, hasNewDays } = planEventMove(previous, event);
  const refittedBookingCount = shouldRefitDueDates ? await countBookingsToRefit(database, event, now) : 0;

  return {
    dayCount: scheduleMove?.dayCount ?? 0,
    movedSessionCount: scheduleMove ? await countProgrammeSessions(database, eventId) : 0,
    movedStopCount: scheduleMove ? await countBusStops(database, eventId) : 0,
    refittedBookingCount,
    maxDueDate: getMaxDueDate(event, getLocalDate(now, event.timeZone)),
    notifiedBookingCount: hasNewDays ? await countActiveBookings(database, eventId) : refittedBookingCount
  };
}

/** Notifies the attendees, the waiting list, the collaborators and the crew. */
async function announceNewDays(
  transaction: Transaction,
  dependencies: Dependencies,
  event: EventRow,
  bookings: BookingRow[]
): Promise<void> {
  // Formatting a date is too slow to repeat for thousands of bookings.
  const getText = memoize((language: Language) =>
    eventMovedTexts[language]({ eventName: event.name, days: formatEventDays(event, language) })
  );
  const otherUserIds = difference(
    [
      ...(await listWaitlistUserIds(transaction, event.id)),
      ...(await listDutyHolderIds(transaction, event.id))
    ],
    bookings.map((booking) => booking.userId)
  );
  const bookingIds = bookings.map((booking) => booking.id);
  await notifyBookingOwners(transaction, dependencies, { event, kind: "event_moved", bookingIds, getText });
  await notifyUsers(transaction, dependencies, {
    userIds: otherUserIds,
    target: { kind: "event_moved", eventId: event.id },
    getText
  });
}

async function moveDueDates(
  transaction: Transaction,
  dependencies: Dependencies,
  event: EventRow
): Promise<void> {
  const now = dependencies.clock.now();
  const bookingIds = await refitDueDates(transaction, event, now);
  const maxDueDate = getMaxDueDate(event, getLocalDate(now, event.timeZone));
  const getText = memoize((language: Language) =>
    dueDatesMovedTexts[language]({ eventName: event.name, date: formatDayAndMonth(maxDueDate, language) })
  );
  await notifyBookingOwners(transaction, dependencies, {
    event,
    kind: "booking_changed",
    bookingIds,
    getText
  });
}

/** Applies the difference between the locked `previous` row and the saved `event` to the other modules. */
export async function applyEventMove(
  transaction: Transaction,
  dependencies: Dependencies,
  previous: EventRow,
  event: EventRow
): Promise<void> {
  const { scheduleMove, shouldRefitDueDates, hasNewDays } = planEventMove(previous, event);
  if (scheduleMove) {
    await moveProgrammeSessions(transaction, event.id, scheduleMove);
    await moveBusStops(transaction, event.id, scheduleMove);
  }
  if (!shouldRefitDueDates && !hasNewDays) return;

  // Bookings precede counters in the lock order. The second call adds those that committed in between.
  await lockActiveBookings(transaction, { eventId: event.id });
  await invalidateQuotes(transaction, event);
  const bookings = await lockActiveBookings(transaction, { eventId: event.id });
  if (shouldRefitDueDates) await moveDueDates(transaction, dependencies, event);
  if (hasNewDays && previous.publicationStatus !== "draft") {
    await announceNewDays(transaction, dependencies, event, bookings);
  }
}
