import { getDueDateRange } from "@rueda/shared/rules/bookingChanges";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { movePlanDueDate } from "@rueda/shared/rules/instalmentPlan";
import { getDueDateEnd, getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { MoveDueDateRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  listInstalments,
  notifyBookingOwner,
  recalculateBooking,
  recordBookingHistory,
  replaceInstalments,
  requireActiveStatus,
  type BookingInput
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { formatDayAndMonth, formatEuros } from "../../notifications/index.ts";
import { dueDateChangedTexts } from "../domain/changeTexts.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

function requireDueDateInRange(
  dueDate: string,
  { minDate, maxDate }: { minDate: string; maxDate: string }
): void {
  if (dueDate >= minDate && dueDate <= maxDate) return;
  const message = `dueDate ${dueDate} is not between ${minDate} and ${maxDate}`;
  throw new AppError("DUE_DATE_OUT_OF_RANGE", message, { minDate, maxDate });
}

/** Moving the first due date of a `pending` booking moves its payment deadline too. A repeat changes nothing. */
export function moveDueDate(
  dependencies: Dependencies,
  { user, bookingId, index, dueDate, expectedVersion }: BookingInput & MoveDueDateRequest & { index: number }
): Promise<Booking> {
  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireActiveStatus(booking);
    const instalments = await listInstalments(transaction, [bookingId]);
    const instalment = instalments[index];
    if (instalment?.dueDate === dueDate) return;

    requireExpectedVersion(booking.version, expectedVersion);
    if (!instalment) throw createNotFoundError("instalment", `${index} of booking ${bookingId}`);
    const unpaidCents = getUnpaidCents(instalment);
    if (unpaidCents === 0) {
      throw new AppError("INSTALMENT_ALREADY_PAID", `instalment ${index} of booking ${bookingId} is paid`);
    }
    const event = await requireEvent(transaction, booking.eventId);
    requireDueDateInRange(
      dueDate,
      getDueDateRange({ event, instalments }, index, getLocalDate(now, event.timeZone))
    );

    const { instalmentPlan: plan, expiresAt, version } = booking;
    await replaceInstalments(transaction, bookingId, movePlanDueDate(instalments, index, dueDate));
    await recalculateBooking(
      transaction,
      booking,
      {
        instalmentPlan: plan && { ...plan, parts: movePlanDueDate(plan.parts, index, dueDate) },
        expiresAt: index === 0 ? getDueDateEnd(dueDate, event.timeZone).toISOString() : expiresAt,
        version: version + 1
      },
      now
    );

    const note = `${instalment.dueDate} → ${dueDate}`;
    await recordBookingHistory(
      transaction,
      { bookingId, action: "due_date_changed", actorId: user.id, amountCents: unpaidCents, note },
      now
    );
    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "booking_changed",
      getText: (language, eventName) =>
        dueDateChangedTexts[language]({
          eventName,
          amount: formatEuros(unpaidCents, language),
          date: formatDayAndMonth(dueDate, language)
        })
    });
  });
}
