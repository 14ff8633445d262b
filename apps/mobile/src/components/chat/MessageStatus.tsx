import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useFormatters } from "../../i18n/useFormatters";
import { isSending, type ChatMessage } from "../../store/chat/outboxSlice";
import { spacing } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

const TICK_SIZE = 16;
const MAX_CHARACTER_WIDTH = 7.5;

/** An upper bound on the width of `MessageStatus`, which the last line of text leaves free for it. */
export function useStatusWidth(message: ChatMessage, isOwn: boolean): number {
  const { t } = useTranslation("chat");
  const { fontScale } = useWindowDimensions();
  const label = isSending(message) ? t("status.sending") : "00:00";
  return spacing.sm + label.length * MAX_CHARACTER_WIDTH * fontScale + (isOwn ? spacing.xs + TICK_SIZE : 0);
}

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
  const hasTick = isOwn && message.sequence !== null && !message.deletedAt;

  return (
    <Row gap="xs">
      <Text variant="caption" color="textMuted" isTabular>
        {isSending(message) ? t("status.sending") : formatTime(message.sentAt, timeZone)}
      </Text>
      {isSending(message) && <Icon icon={Clock} color="textMuted" size={14} />}
      {hasTick && (
        <View role="img" aria-label={t(isRead ? "status.read" : "status.sent")}>
          <Icon icon={isRead ? CheckCheck : Check} color={isRead ? "info" : "textMuted"} size={TICK_SIZE} />
        </View>
      )}
    </Row>
  );
}
