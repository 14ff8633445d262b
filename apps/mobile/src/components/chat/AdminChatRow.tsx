import type { AdminChatItem } from "@rueda/shared/schemas/chat";
import { useTranslation } from "react-i18next";

import { useMessagePreview } from "../../hooks/chat/useMessagePreview";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { sizes, spacing } from "../../theme/tokens";
import { Avatar } from "../ui/Avatar";
import { CountBadge } from "../ui/CountBadge";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface AdminChatRowProps {
  chat: AdminChatItem;
  now: Date;
  onPress: () => void;
}

export function AdminChatRow({
  chat: { attendee, lastMessage, unreadCount },
  now,
  onPress
}: AdminChatRowProps) {
  const { t } = useTranslation("chat");
  const { formatAge } = useFormatters();
  const styles = useStyles();
  const preview = useMessagePreview(lastMessage);
  const isUnread = unreadCount > 0;
  const staffName = lastMessage.senderId !== attendee.id && lastMessage.senderName.split(" ")[0];

  return (
    <Touchable
      accessibilityHint={isUnread ? t("unread", { count: unreadCount }) : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={attendee.name} photoUrl={attendee.photoUrl} size={sizes.touchTarget} />
      <Stack gap="none" flex>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} flex>
            {attendee.name}
          </Text>
          <Text variant={isUnread ? "label" : "caption"} color={isUnread ? "accentText" : "textMuted"}>
            {formatAge(lastMessage.sentAt, now)}
          </Text>
        </Row>
        <Row gap="sm">
          <Text color={isUnread ? "text" : "textMuted"} numberOfLines={1} flex>
            {staffName ? `${staffName}: ${preview}` : preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md }
}));
