import type { Dashboard } from "@rueda/shared/schemas/reports";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { ProgressRow } from "./ProgressRow";

/** Renders nothing for an event that sells no seats and has no used code. */
export function SeatAndCodeSales({ eventId, dashboard }: { eventId: string; dashboard: Dashboard }) {
  const { t } = useTranslation("payments");
  const { formatNumber, formatPrice } = useFormatters();
  const { seatSales, codeSales } = dashboard;

  return (
    <>
      {seatSales.length > 0 && (
        <Section title={t("dashboard.seats")}>
          <ListGroup>
            {seatSales.map((route) => (
              <ProgressRow
                key={route.id}
                title={route.name}
                subtitle={formatPrice(route.priceCents)}
                count={route.booked}
                total={route.seatCount}
                onPress={() => router.push(`/manage/events/${eventId}/bus`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {codeSales.length > 0 && (
        <Section title={t("dashboard.codes")}>
          <ListGroup>
            {codeSales.map(({ id, code, referrerNames, bookingCount, discountCents }) => {
              const discountText =
                discountCents > 0 && t("dashboard.codeDiscount", { amount: formatPrice(discountCents) });
              return (
                <ListRow
                  key={id}
                  title={code}
                  subtitle={compact([...referrerNames, discountText]).join(" · ")}
                  value={formatNumber(bookingCount)}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
