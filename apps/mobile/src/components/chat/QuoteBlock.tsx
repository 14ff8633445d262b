import type { QuotedMessage } from "@rueda/shared/schemas/chat";

import { useMessagePreview } from "../../hooks/chat/useMessagePreview";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { MessagePhoto } from "./MessagePhoto";
import { getSenderColor, SenderName } from "./SenderName";

export function QuoteBlock({ quote }: { quote: QuotedMessage }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const preview = useMessagePreview(quote);

  return (
    <Row gap="none" style={styles.quote}>
      <Stack
        gap="none"
        style={[styles.content, { borderLeftColor: colors[getSenderColor(quote.senderName)] }]}
      >
        <SenderName name={quote.senderName} />
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {preview}
        </Text>
      </Stack>
      {quote.photoUrl && <MessagePhoto photoUrl={quote.photoUrl} width={sizes.touchTarget} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { overflow: "hidden", borderRadius: radii.sm, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderLeftWidth: 3
  }
}));
