import type { Event } from "@rueda/shared/schemas/events";
import type { Dashboard } from "@rueda/shared/schemas/reports";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { MoneyMetrics } from "./MoneyMetrics";
import { openBookingList } from "./openBookingList";
import { ProgressRow } from "./ProgressRow";
import { RoleCounts } from "./RoleCounts";
import { SalesCard } from "./SalesCard";
import { SeatAndCodeSales } from "./SeatAndCodeSales";
import { TaskList } from "./TaskList";
import type { ToolCounts } from "./ToolMenu";

interface OverviewProps {
  event: Event;
  dashboard: Dashboard;
  toolCounts: ToolCounts;
}

export function Overview({ event, dashboard, toolCounts }: OverviewProps) {
  const { t } = useTranslation("manage");
  const { formatPrice } = useFormatters();
  const formatOption = useOptionFormatter();
  const { checkedInCount } = dashboard;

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
        <MoneyMetrics eventId={event.id} dashboard={dashboard} />
        <TaskList eventId={event.id} dashboard={dashboard} toolCounts={toolCounts} />
      </Stack>
      <Section title={t("dashboard.placesSold")}>
        <ListGroup>
          {dashboard.roomSales.map((option) => (
            <ProgressRow
              key={option.id}
              title={formatOption(option)}
              subtitle={formatPrice(option.priceCents)}
              count={option.soldCount}
              total={option.capacity}
              onPress={() => openBookingList(event.id, { filter: "active", roomOptionId: option.id })}
            />
          ))}
        </ListGroup>
      </Section>
      <RoleCounts event={event} dashboard={dashboard} />
      <SeatAndCodeSales eventId={event.id} dashboard={dashboard} />
      <Section title={t("dashboard.sales")}>
        <SalesCard dashboard={dashboard} onPress={() => openBookingList(event.id, { filter: "active" })} />
      </Section>
    </>
  );
}
