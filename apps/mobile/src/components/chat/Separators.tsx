import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Badge } from "../ui/Badge";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

export function DaySeparator({ date, timeZone }: { date: string; timeZone: string }) {
  const { t } = useTranslation("chat");
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const today = getLocalDate(useNow(), timeZone);
  const relativeLabels = { [today]: t("today"), [addDaysToDate(today, -1)]: t("yesterday") };

  return (
    <Row justify="center" style={styles.separator}>
      <Badge label={relativeLabels[date] ?? formatDay(date)} />
    </Row>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation("chat");
  const styles = useStyles();

  return (
    <Row style={styles.separator}>
      <View style={styles.line} />
      <Text variant="label" color="accentText">
        {t("newMessages")}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separator: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.accent }
}));
