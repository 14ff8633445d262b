import type { CreditShare } from "@rueda/shared/schemas/bankStatements";
import { router } from "expo-router";

import { useFormatters } from "../../i18n/useFormatters";
import { CreditBookingRow } from "./CreditBookingRow";

/** Shows the share's amount only when it is a part of `creditCents`. */
export function ShareRow({
  share: { booking, amountCents },
  creditCents
}: {
  share: CreditShare;
  creditCents: number;
}) {
  const { formatMoney } = useFormatters();

  return (
    <CreditBookingRow
      booking={booking}
      value={amountCents === creditCents ? undefined : formatMoney(amountCents)}
      onPress={() => router.push(`/manage/bookings/${booking.id}`)}
    />
  );
}
