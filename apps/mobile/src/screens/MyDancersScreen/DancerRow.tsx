import type { CollaboratorDancer } from "@rueda/shared/schemas/collaboratorDancers";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/ui/Avatar";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useDueLabel } from "../../hooks/collaboratorDancers/useDueLabel";
import { useToast } from "../../hooks/useToast";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { buildReminderUrl } from "./buildReminderUrl";

interface DancerRowProps {
  dancer: CollaboratorDancer;
  eventName: string;
  onPress?: () => void;
}

export function DancerRow({ dancer, eventName, onPress }: DancerRowProps) {
  const { t } = useTranslation("dancers");
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const styles = useStyles();
  const dueLabel = useDueLabel(dancer);
  const { name, nextDueDate } = dancer;

  return (
    <Row gap="sm">
      <Touchable disabled={!onPress} onPress={onPress} style={styles.summary}>
        <Row>
          <Avatar name={name} />
          <Stack gap="none" flex>
            <Text variant="bodyStrong">{name || dancer.reference}</Text>
            <Text variant="caption" color={dancer.overdueDays > 0 ? "danger" : "textMuted"}>
              {dueLabel}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      {nextDueDate !== null && (
        <IconButton
          icon={MessageCircle}
          variant="outlined"
          label={t("remind", { name })}
          onPress={() => links.openUrl(buildReminderUrl(dancer, nextDueDate, eventName)).catch(showError)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ summary: { flex: 1, paddingVertical: spacing.md } }));
