import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isSending, type ChatMessage } from "../../chat/outboxSlice";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Text } from "../Text";

interface MessageStatusProps {
  message: ChatMessage;
  timeZone: string;
  isOwn: boolean;
  isRead: boolean;
}

/** The time of a message and, on the user's own, its sending, sent or read tick. */
export function MessageStatus({ message, timeZone, isOwn, isRead }: MessageStatusProps) {
  const { t } = useTranslation("chat");
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const hasTick = isOwn && message.sequence !== null && !message.deletedAt;

  return (
    <Row gap="xs" style={styles.status}>
      <Text variant="caption" color="textMuted" isTabular>
        {isSending(message) ? t("status.sending") : formatTime(message.sentAt, timeZone)}
      </Text>
      {isSending(message) && <Icon icon={Clock} color="textMuted" size={14} />}
      {hasTick && (
        <View role="img" aria-label={t(isRead ? "status.read" : "status.sent")}>
          <Icon icon={isRead ? CheckCheck : Check} color={isRead ? "info" : "textMuted"} size={16} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ status: { marginLeft: "auto", paddingLeft: spacing.sm } }));
