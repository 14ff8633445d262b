import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface ScanProgressProps {
  label: string;
  admittedCount: number;
  expectedCount: number;
  /** When the list was downloaded, in epoch milliseconds. */
  listObservedAt: number;
  trailing?: ReactNode;
}

export function ScanProgress({
  label,
  admittedCount,
  expectedCount,
  listObservedAt,
  trailing
}: ScanProgressProps) {
  const { t } = useTranslation("entry");
  const { formatAge } = useFormatters();
  const now = useNow();

  return (
    <Stack gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Stack gap="none">
          <Text variant="heading" isTabular>
            {label}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("scanner.listAge", { age: formatAge(new Date(listObservedAt).toISOString(), now) })}
          </Text>
        </Stack>
        {trailing}
      </Row>
      <ProgressBar value={admittedCount} max={expectedCount} label={label} color="success" />
    </Stack>
  );
}
