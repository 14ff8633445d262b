import type { Language } from "@rueda/shared/schemas/fields";
import type { NotificationKind } from "@rueda/shared/schemas/notifications";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { notifyUsers, type NotificationText } from "../../notifications/index.ts";
import type { BookingRow } from "../infrastructure/tables.ts";

interface BookingNotice {
  booking: Pick<BookingRow, "id" | "eventId" | "userId">;
  kind: NotificationKind;
  getText: (language: Language, eventName: string) => NotificationText;
}

export async function notifyBookingOwner(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, kind, getText }: BookingNotice
): Promise<void> {
  const event = await requireEvent(transaction, booking.eventId);
  await notifyUsers(transaction, dependencies, {
    userIds: [booking.userId],
    target: { kind, eventId: event.id, bookingId: booking.id },
    getText: (language) => getText(language, event.name)
  });
}
