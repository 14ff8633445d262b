import Scan from "lucide-react-native/icons/scan";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { createStyles } from "../../theme/createStyles";
import { brandColors, darkColors, radii, spacing } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

export function Viewfinder({ hint }: { hint: string }) {
  const styles = useStyles();
  useAnnouncement(hint);

  return (
    <Stack
      gap="none"
      padding="lg"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View aria-hidden style={styles.frame}>
        <Scan size="100%" color={brandColors.mango} strokeWidth={0.35} />
      </View>
      <View style={styles.hint}>
        <Text variant="label" align="center" style={styles.hintText}>
          {hint}
        </Text>
      </View>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  overlay: { pointerEvents: "none" },
  frame: { flex: 1, width: "100%", maxHeight: 320 },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: darkColors.overlay
  },
  hintText: { color: brandColors.white }
}));
