import type { Dashboard } from "@rueda/shared/schemas/reports";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { openBookingList } from "./openBookingList";

interface MetricCardProps {
  eventId: string;
  filter: "collected" | "outstanding" | "overdue";
  children: ReactNode;
}

function MetricCard({ eventId, filter, children }: MetricCardProps) {
  const { t } = useTranslation("manage");
  const styles = useStyles();

  return (
    <Card
      gap="xs"
      style={filter === "collected" ? styles.fullWidth : styles.halfWidth}
      onPress={() => openBookingList(eventId, { filter })}
    >
      <Row gap="xs">
        <Text variant="label" color="textMuted" flex>
          {t(`dashboard.${filter}`)}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" size={16} />
      </Row>
      {children}
    </Card>
  );
}

export function MoneyMetrics({ eventId, dashboard }: { eventId: string; dashboard: Dashboard }) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatPrice } = useFormatters();
  const { collectedCents, retainedCents, outstandingCents, overdueCents, unresolvedPaymentBookingIds } =
    dashboard;
  const expectedCents = collectedCents + outstandingCents;

  return (
    <Stack>
      <Row align="stretch" wrap>
        <MetricCard eventId={eventId} filter="collected">
          <Row gap="sm" align="baseline" wrap>
            <Text variant="title" isTabular>
              {formatPrice(collectedCents)}
            </Text>
            <Text color="textMuted" isTabular>
              {t("bookingList.ofTotal", { total: formatPrice(expectedCents) })}
            </Text>
          </Row>
          <ProgressBar
            label={t("dashboard.collected")}
            value={collectedCents}
            max={expectedCents}
            color="success"
          />
          {dashboard.openingBalanceCents > 0 && (
            <Text variant="caption" color="textMuted">
              {t("payments:dashboard.openingBalances", {
                amount: formatPrice(dashboard.openingBalanceCents)
              })}
            </Text>
          )}
          {retainedCents > 0 && (
            <Text variant="caption" color="textMuted">
              {t("payments:retention.included", { amount: formatPrice(retainedCents) })}
            </Text>
          )}
        </MetricCard>
        <MetricCard eventId={eventId} filter="outstanding">
          <Text variant="heading" isTabular>
            {formatPrice(outstandingCents)}
          </Text>
        </MetricCard>
        <MetricCard eventId={eventId} filter="overdue">
          <Text variant="heading" color={overdueCents > 0 ? "danger" : "text"} isTabular>
            {formatPrice(overdueCents)}
          </Text>
        </MetricCard>
      </Row>
      {unresolvedPaymentBookingIds.length > 0 && (
        <Banner
          tone="accent"
          message={t("payments:resolution.unresolved", { paymentCount: unresolvedPaymentBookingIds.length })}
          action={{
            label: t("payments:resolution.review"),
            onPress: () => router.push(`/manage/bookings/${unresolvedPaymentBookingIds[0]}`)
          }}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  fullWidth: { width: "100%" },
  halfWidth: { flexGrow: 1, minWidth: "45%" }
}));
