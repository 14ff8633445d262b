import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import { useTranslation } from "react-i18next";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { CountBadge } from "../ui/CountBadge";
import { IconButton } from "../ui/IconButton";
import { Stack } from "../ui/Stack";

export function ScrollToEndButton({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();

  return (
    <Stack gap="xs" align="center" style={styles.container}>
      <CountBadge count={unreadCount} />
      <IconButton icon={ChevronsDown} variant="outlined" label={t("scrollToEnd")} onPress={onPress} />
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  container: { position: "absolute", right: spacing.sm, bottom: spacing.md }
}));
