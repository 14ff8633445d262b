import type { ScheduledInstalment } from "@rueda/shared/rules/instalments";
import type { Instalment } from "@rueda/shared/schemas/bookings";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Contrast from "lucide-react-native/icons/contrast";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

/** An instalment of a schedule preview has no `state` or `paidCents`. */
export type TimelineInstalment = ScheduledInstalment & Partial<Pick<Instalment, "state" | "paidCents">>;

const stateMarkers = {
  due: { icon: Clock, color: "textMuted" },
  partial: { icon: Contrast, color: "info" },
  paid: { icon: CircleCheck, color: "success" },
  overdue: { icon: CircleAlert, color: "danger" }
} as const;

export function InstalmentRow({ instalment, isLast }: { instalment: TimelineInstalment; isLast: boolean }) {
  const { t } = useTranslation("booking");
  const { formatDate, formatMoney } = useFormatters();
  const styles = useStyles();

  const { index, amountCents, dueDate, state, paidCents = 0 } = instalment;
  const marker = stateMarkers[state ?? "due"];
  const isPartlyPaid = paidCents > 0 && paidCents < amountCents;

  return (
    <Row accessible role="listitem" align="stretch">
      <Stack gap="none" align="center">
        <Icon size={22} {...marker} />
        {!isLast && <View style={[styles.connector, state === "paid" && styles.paidConnector]} />}
      </Stack>
      <Stack gap="none" flex style={!isLast && styles.details}>
        <Row justify="space-between">
          <Text variant="bodyStrong">{formatDate(dueDate)}</Text>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(amountCents)}
          </Text>
        </Row>
        <Row justify="space-between" align="flex-start">
          <Text variant="caption" color="textMuted">
            {t("instalments.number", { number: index + 1 })}
          </Text>
          {state && (
            <Text variant="label" color={marker.color} align="right" flex>
              {t(`instalments.states.${state}`)}
              {isPartlyPaid && ` · ${t("instalments.amountPaid", { amount: formatMoney(paidCents) })}`}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  paidConnector: { backgroundColor: colors.success },
  details: { paddingBottom: spacing.lg }
}));
