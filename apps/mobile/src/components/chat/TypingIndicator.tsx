import { useTranslation } from "react-i18next";

import { useTypingUsers } from "../../hooks/chat/useTypingUsers";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

/** Keeps its height while nobody types, so that the messages do not move. */
export function TypingIndicator({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const names = useTypingUsers(channel).map((user) => user.name.split(" ")[0]);
  const [name, otherName] = names.sort();

  function getLabel() {
    if (names.length > 2) return t("typing.several");
    return otherName ? t("typing.pair", { name, otherName }) : t("typing.single", { name });
  }

  return (
    <Stack justify="center" style={styles.container}>
      {names.length > 0 && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {getLabel()}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  container: { minHeight: spacing.xl, paddingHorizontal: spacing.lg }
}));
