import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useExtraFormatter } from "../../hooks/bookings/useExtraFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Divider } from "../ui/Divider";

type PricedItems = Pick<Booking, "roomType" | "roomPriceCents" | "extras" | "totalCents"> &
  Partial<Pick<Booking, "roommateName" | "discountCents">>;

/** The price breakdown of a booking, or of one that is about to be made. */
export function BookingItems({ booking }: { booking: PricedItems }) {
  const { t } = useTranslation(["booking", "events"]);
  const { formatMoney } = useFormatters();
  const formatExtra = useExtraFormatter();

  return (
    <Card>
      <DetailRow
        label={t(`events:roomTypes.${booking.roomType}`)}
        value={formatMoney(booking.roomPriceCents)}
      />
      {booking.roommateName ? <DetailRow label={t("items.roommate")} value={booking.roommateName} /> : null}
      {booking.extras.map((extra) => (
        <DetailRow
          key={`${extra.extraId}:${extra.size}:${extra.priceCents}`}
          label={formatExtra(extra)}
          value={formatMoney(extra.priceCents * extra.qty)}
        />
      ))}
      {booking.discountCents ? (
        <DetailRow
          label={t("items.discount")}
          value={formatMoney(-booking.discountCents)}
          valueColor="success"
        />
      ) : null}
      <Divider />
      <DetailRow label={t("items.total")} value={formatMoney(booking.totalCents)} isStrong />
    </Card>
  );
}
