import { countDaysBetween } from "@rueda/shared/rules/eventTime";
import type { Dashboard } from "@rueda/shared/schemas/reports";
import { sumBy } from "es-toolkit";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { accumulateSales } from "./accumulateSales";
import { AreaChart } from "./AreaChart";

const RECENT_DAY_COUNT = 7;

export function SalesCard({ dashboard, onPress }: { dashboard: Dashboard; onPress: () => void }) {
  const { t } = useTranslation("manage");
  const { formatDate, formatPrice } = useFormatters();
  const { dailySales, today, activeCount } = dashboard;
  if (dailySales.length === 0) return <Text color="textMuted">{t("dashboard.noSales")}</Text>;

  const { startDate, runningCounts } = accumulateSales(dailySales, today);
  const recentSales = dailySales.filter(({ date }) => countDaysBetween(date, today) < RECENT_DAY_COUNT);
  const recentCount = sumBy(recentSales, (sales) => sales.bookingCount);

  return (
    <Card onPress={onPress}>
      <Row gap="sm" align="flex-start" justify="space-between" wrap>
        <Stack gap="none">
          <Text variant="bodyStrong">{t("dashboard.bookingCount", { count: activeCount })}</Text>
          <Text variant="caption" color="textMuted">
            {t("dashboard.salesTotal", {
              amount: formatPrice(sumBy(dailySales, (sales) => sales.totalCents))
            })}
          </Text>
        </Stack>
        {recentCount > 0 && (
          <Badge
            icon={TrendingUp}
            tone="success"
            label={t("dashboard.recentSales", { bookingCount: recentCount, dayCount: RECENT_DAY_COUNT })}
          />
        )}
      </Row>
      <AreaChart values={runningCounts} startLabel={formatDate(startDate)} endLabel={t("dashboard.today")} />
    </Card>
  );
}
