import { useTranslation } from "react-i18next";

import { ProgressBar } from "../../components/ui/ProgressBar";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";

export function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }) {
  const { t } = useTranslation("booking");
  const label = t("steps.progress", { stepNumber, stepCount });
  useAnnouncement(label);

  return (
    <Stack gap="sm">
      <Text variant="label" color="accentText" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} value={stepNumber} max={stepCount} />
    </Stack>
  );
}
