import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import { memo } from "react";
import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { MessageBubble, type MessageBubbleProps } from "./MessageBubble";
import { DaySeparator, UnreadSeparator } from "./Separators";

const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageBubbleProps {
  /** Set on the first message of each day. */
  separatorDate: string | null;
  isFirstUnread: boolean;
}

/** Every prop is a primitive or has a stable identity, so a row renders only when it changes. */
export const MessageRow = memo(function MessageRow({
  separatorDate,
  isFirstUnread,
  ...bubbleProps
}: MessageRowProps) {
  const styles = useStyles();
  const { message, timeZone, isOwn, isGroupStart } = bubbleProps;

  return (
    <View style={styles.row}>
      {separatorDate && <DaySeparator date={separatorDate} timeZone={timeZone} />}
      {isFirstUnread && <UnreadSeparator />}
      <Row
        gap="sm"
        align="flex-start"
        style={[isOwn ? styles.own : styles.incoming, isGroupStart && styles.groupStart]}
      >
        {!isOwn && isEventChannel(message.channel) && (
          <View style={styles.avatar}>
            {isGroupStart && (
              <Avatar name={message.senderName} photoUrl={message.senderPhotoUrl} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Stack gap="none" align={isOwn ? "flex-end" : "flex-start"} flex>
          <MessageBubble {...bubbleProps} />
        </Stack>
      </Row>
    </View>
  );
});

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: spacing.md },
  own: { paddingTop: 2, paddingLeft: spacing.xxl + spacing.lg },
  incoming: { paddingTop: 2, paddingRight: spacing.xxl },
  groupStart: { paddingTop: spacing.md },
  avatar: { width: AVATAR_SIZE }
}));
