import type { NotificationKind } from "@rueda/shared/schemas/notifications";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyBookingOwner, type BookingRow } from "../../bookings/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import type { AmountTexts } from "../domain/paymentTexts.ts";

interface AmountNotice {
  booking: BookingRow;
  kind: NotificationKind;
  texts: AmountTexts;
  amountCents: number;
  note?: string;
  actorId?: string | null;
}

/** Tells the booking's owner what happened to `amountCents`. */
export function notifyAmount(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, kind, texts, amountCents, note = "", actorId }: AmountNotice
): Promise<void> {
  return notifyBookingOwner(transaction, dependencies, {
    booking,
    kind,
    actorId,
    getText: (language, eventName) =>
      texts[language]({ eventName, note, amount: formatEuros(amountCents, language) })
  });
}
