import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { Event } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { EventCancelledBanner } from "../../components/events/EventCancelledBanner";
import { EventCover } from "../../components/events/EventCover";
import { IconLabel } from "../../components/ui/IconLabel";
import { LinkedText } from "../../components/ui/LinkedText";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";

export function EventOverview({ event }: { event: Event }) {
  const { t } = useTranslation("events");
  const { formatDateRange, formatPrice } = useFormatters();
  const maxInstalmentCount = getMaxInstalmentCount(event, useNow());

  return (
    <Stack gap="lg">
      <EventCancelledBanner event={event} />
      <EventCover event={event} variant="hero" />
      <Stack gap="sm">
        <Text variant="title" role="heading">
          {event.name}
        </Text>
        <IconLabel icon={CalendarDays} label={formatDateRange(event.startDate, event.endDate)} />
        <IconLabel icon={MapPin} label={compact([event.city, event.venueAddress]).join(" · ")} />
        {maxInstalmentCount > 1 && event.status !== "cancelled" && (
          <IconLabel icon={Wallet} label={t("detail.instalments", { maxInstalmentCount })} />
        )}
        {event.minFirstPaymentCents > MIN_PAYMENT_CENTS && event.status !== "cancelled" && (
          <IconLabel
            icon={Banknote}
            label={t("detail.minFirstPayment", { amount: formatPrice(event.minFirstPaymentCents) })}
          />
        )}
      </Stack>
      {event.description ? <LinkedText text={event.description} /> : null}
    </Stack>
  );
}
