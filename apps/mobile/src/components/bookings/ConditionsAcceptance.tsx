import { useTranslation } from "react-i18next";

import { Card } from "../ui/Card";
import { Checkbox } from "../ui/Checkbox";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface ConditionsAcceptanceProps {
  conditions: string;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

/** An event's booking conditions, with the checkbox that accepts them. */
export function ConditionsAcceptance({ conditions, isAccepted, onChange }: ConditionsAcceptanceProps) {
  const { t } = useTranslation("guests");

  return (
    <Stack gap="xs">
      <Card gap="sm">
        <Text variant="bodyStrong">{t("conditions.title")}</Text>
        <Text color="textMuted">{conditions}</Text>
      </Card>
      <Checkbox label={t("conditions.accept")} isChecked={isAccepted} onChange={onChange} />
    </Stack>
  );
}
