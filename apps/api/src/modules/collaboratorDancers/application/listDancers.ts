import { canControlBooking } from "@rueda/shared/rules/bookingOwnership";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { countOverdueDays } from "@rueda/shared/rules/instalments";
import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import type { User } from "@rueda/shared/schemas/accounts";
import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";

import type { Dependencies } from "../../../dependencies.ts";
import { formatBookingReference, listInstalments } from "../../bookings/index.ts";
import { requireCashDuty, requireEvent } from "../../events/index.ts";
import { listCollaboratorBookings } from "../infrastructure/dancerRepository.ts";

export async function listDancers(
  { database, clock }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<CollaboratorDancer[]> {
  await requireCashDuty(database, user, eventId);
  const { timeZone } = await requireEvent(database, eventId);
  const today = getLocalDate(clock.now(), timeZone);

  const bookings = await listCollaboratorBookings(database, { eventId, collaboratorId: user.id, today });
  const bookingIds = bookings.map(({ id }) => id);
  const instalmentsByBookingId = Map.groupBy(
    await listInstalments(database, bookingIds),
    ({ bookingId }) => bookingId
  );

  return bookings.map((booking) => ({
    ...booking,
    reference: formatBookingReference(booking.serialNumber),
    nextPaymentCents: getNextPaymentCents({
      ...booking,
      instalments: instalmentsByBookingId.get(booking.id) ?? []
    }),
    overdueDays: countOverdueDays(booking.nextDueDate, today),
    isControlledByCaller: !booking.isAttendeeRegistered && canControlBooking(booking, user)
  }));
}
