import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { Icon } from "../../components/ui/Icon";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

interface ProgressRowProps {
  title: string;
  subtitle?: string;
  count: number;
  total: number;
  onPress: () => void;
}

export function ProgressRow({ title, subtitle, count, total, onPress }: ProgressRowProps) {
  const { t } = useTranslation("manage");
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="sm">
        <Stack gap="none" flex>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Text isTabular>
          {t("dashboard.share", { part: formatNumber(count), total: formatNumber(total) })}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      <ProgressBar label={title} value={count} max={total} color={count >= total ? "success" : "accent"} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({ row: { gap: spacing.sm, paddingVertical: spacing.lg } }));
