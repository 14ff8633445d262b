import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/ui/Avatar";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useGroupBookings } from "../../hooks/bookings/useGroupBookings";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";

/** Links the user's own booking to those of their companions. */
export function CompanionList({ booking }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const { formatPrice } = useFormatters();
  const formatOptionName = useOptionFormatter();
  const companions = useGroupBookings(booking).filter((other) => !other.isAttendeeRegistered);
  if (!booking.isAttendeeRegistered || companions.length === 0) return null;

  function formatBalance({ status, outstandingCents }: Booking) {
    const outstandingText =
      outstandingCents > 0 && t("companions.outstanding", { amount: formatPrice(outstandingCents) });
    return compact([t(`statuses.${status}`), outstandingText]).join(" · ");
  }

  return (
    <Section title={t("companions.title")}>
      <ListGroup>
        {companions.map((companion) => (
          <ListRow
            key={companion.id}
            leading={<Avatar name={companion.attendeeName} size={40} />}
            title={companion.attendeeName}
            subtitle={`${formatOptionName(companion)}\n${formatBalance(companion)}`}
            onPress={() => router.push(`/bookings/${companion.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
