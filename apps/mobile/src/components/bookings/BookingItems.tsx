import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { useTranslation } from "react-i18next";

import { useExtraFormatter } from "../../hooks/bookings/useExtraFormatter";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Divider } from "../ui/Divider";
import { Text } from "../ui/Text";

interface PricedItems extends Pick<
  Booking,
  | "roomType"
  | "roomOptionName"
  | "roomPriceCents"
  | "extras"
  | "discountCode"
  | "codeDiscountCents"
  | "discountCents"
  | "totalCents"
> {
  roommateName?: string | null;
  busSeats: Omit<BusSeat, "id">[];
}

interface BookingItemsProps {
  booking: PricedItems;
  /** Names the attendee when several bookings are listed. */
  title?: string;
}

/** The price breakdown of a booking, or of one that is about to be made. */
export function BookingItems({ booking, title }: BookingItemsProps) {
  const { t } = useTranslation("booking");
  const { formatMoney } = useFormatters();
  const formatExtra = useExtraFormatter();
  const formatOptionName = useOptionFormatter();

  return (
    <Card>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      <DetailRow label={formatOptionName(booking)} value={formatMoney(booking.roomPriceCents)} />
      {booking.roommateName ? <DetailRow label={t("items.roommate")} value={booking.roommateName} /> : null}
      {booking.extras.map((extra) => (
        <DetailRow
          key={`${extra.extraId}:${extra.size}:${extra.priceCents}`}
          label={formatExtra(extra)}
          value={formatMoney(extra.priceCents * extra.qty)}
        />
      ))}
      {booking.busSeats.map(({ routeName, stop, priceCents }, index) => (
        <DetailRow
          key={index}
          label={
            stop
              ? t("items.busSeatFromStop", { routeName, stopName: stop.name })
              : t("items.busSeat", { routeName })
          }
          value={formatMoney(priceCents)}
        />
      ))}
      {booking.discountCode && booking.codeDiscountCents > 0 && (
        <DetailRow
          label={t("items.code", { code: booking.discountCode.code })}
          value={formatMoney(-booking.codeDiscountCents)}
          valueColor="success"
        />
      )}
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
