import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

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

  return (
    <Card>
      <DetailRow
        label={t(`events:roomTypes.${booking.roomType}`)}
        value={formatMoney(booking.roomPriceCents)}
      />
      {booking.roommateName ? <DetailRow label={t("items.roommate")} value={booking.roommateName} /> : null}
      {booking.extras.map(({ extraId, name, size, qty, priceCents }) => (
        <DetailRow
          key={`${extraId}:${size}:${priceCents}`}
          label={`${qty} × ${size ? t("events:extraWithSize", { name, size }) : name}`}
          value={formatMoney(priceCents * qty)}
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
