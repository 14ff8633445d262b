import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Row";

interface OptInCardProps {
  icon: LucideIcon;
  title: string;
  reason: string;
  acceptLabel: string;
  onAccept: () => Promise<unknown>;
  onDecline: () => void;
}

export function OptInCard({ icon, title, reason, acceptLabel, onAccept, onDecline }: OptInCardProps) {
  const { t } = useTranslation();

  return (
    <Card gap="sm">
      <ListRow icon={icon} title={title} subtitle={reason} />
      <Row justify="flex-end" gap="sm" wrap>
        <Button isCompact variant="ghost" label={t("actions.notNow")} onPress={onDecline} />
        <Button isCompact variant="secondary" label={acceptLabel} onPress={onAccept} />
      </Row>
    </Card>
  );
}
