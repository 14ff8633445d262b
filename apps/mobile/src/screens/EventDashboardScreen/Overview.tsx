import type { Event } from "@rueda/shared/schemas/events";
import type { Dashboard } from "@rueda/shared/schemas/reports";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { CountBadge } from "../../components/CountBadge";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { Stack } from "../../components/Stack";
import { useFormatters } from "../../i18n/useFormatters";
import { MoneyFigures } from "./MoneyFigures";
import { openBookingList } from "./openBookingList";
import { ProgressRow } from "./ProgressRow";
import { SalesCard } from "./SalesCard";

export function Overview({ event, dashboard }: { event: Event; dashboard: Dashboard }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatPrice } = useFormatters();
  const { cancellationRequestCount, refundDueCount, checkedInCount } = dashboard;

  return (
    <>
      <Stack>
        {(event.status === "running" || checkedInCount > 0) && (
          <ListGroup>
            <ProgressRow
              title={t("filters.checked_in")}
              count={checkedInCount}
              total={dashboard.activeCount}
              onPress={() => openBookingList(event.id, { filter: "checked_in" })}
            />
          </ListGroup>
        )}
        <MoneyFigures eventId={event.id} dashboard={dashboard} />
        {cancellationRequestCount + refundDueCount > 0 && (
          <ListGroup>
            {cancellationRequestCount > 0 && (
              <ListRow
                icon={CalendarX}
                title={t("dashboard.cancellationRequests")}
                trailing={<CountBadge count={cancellationRequestCount} />}
                onPress={() => openBookingList(event.id, { filter: "cancellation_requested" })}
              />
            )}
            {refundDueCount > 0 && (
              <ListRow
                icon={Undo2}
                title={t("refunds.due", { amount: formatPrice(dashboard.refundDueCents) })}
                trailing={<CountBadge count={refundDueCount} />}
                onPress={() => router.push(`/manage/events/${event.id}/refunds`)}
              />
            )}
          </ListGroup>
        )}
      </Stack>
      <Section title={t("dashboard.placesSold")}>
        <ListGroup>
          {dashboard.roomSales.map((option) => (
            <ProgressRow
              key={option.id}
              title={t(`events:roomTypes.${option.type}`)}
              subtitle={formatPrice(option.priceCents)}
              count={option.soldCount}
              total={option.capacity}
              onPress={() => openBookingList(event.id, { filter: "active", roomOptionId: option.id })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t("dashboard.sales")}>
        <SalesCard dashboard={dashboard} onPress={() => openBookingList(event.id, { filter: "active" })} />
      </Section>
    </>
  );
}
