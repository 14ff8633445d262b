import { useTranslation } from "react-i18next";

import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { InstalmentRow, type TimelineInstalment } from "./InstalmentRow";

export function InstalmentTimeline({ instalments }: { instalments: TimelineInstalment[] }) {
  const { t } = useTranslation("booking");

  return (
    <Card gap="none">
      {instalments.length === 0 && <Text color="textMuted">{t("instalments.none")}</Text>}
      {instalments.map((instalment) => (
        <InstalmentRow
          key={instalment.index}
          instalment={instalment}
          isLast={instalment === instalments.at(-1)}
        />
      ))}
    </Card>
  );
}
