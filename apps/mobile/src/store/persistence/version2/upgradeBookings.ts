import { splitDiscount } from "@rueda/shared/rules/bookingPrice";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { countOverdueDays, getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { sumBy } from "es-toolkit";

import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

type StoredBooking = Pick<
  Booking,
  "event" | "roomPriceCents" | "discountCents" | "instalments" | "collaboratorName"
>;

function upgradeBooking(booking: StoredBooking) {
  const overdueInstalments = booking.instalments.filter((instalment) => instalment.state === "overdue");
  const today = getLocalDate(new Date(), booking.event.timeZone);
  return {
    ...splitDiscount(booking.discountCents, booking.roomPriceCents),
    retainedCents: 0,
    pendingPaymentId: null,
    pendingPaymentCents: 0,
    instalmentPlan: null,
    overdueCents: sumBy(overdueInstalments, getUnpaidCents),
    overdueDays: countOverdueDays(overdueInstalments[0]?.dueDate ?? null, today),
    collaboratorContact: booking.collaboratorName
      ? { name: booking.collaboratorName, city: null, phone: "" }
      : null,
    version: 1,
    ...booking
  };
}

export function upgradeBookings(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["getMyBookings"], (bookings: StoredBooking[]) =>
    bookings.map(upgradeBooking)
  );
}
