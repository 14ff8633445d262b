import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../../theme/createStyles";
import { radii, scanResultColors, sizes, spacing } from "../../theme/tokens";
import { ConfirmPrompt } from "../sheets/ConfirmPrompt";
import { Card } from "../ui/Card";
import { FullScreenModal } from "../ui/FullScreenModal";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ScanVerdict, type ScanVerdictProps } from "./ScanVerdict";

const AUTO_DISMISS_MS = 4_000;

export interface DismissalProps {
  dismissLabel: string;
  onDismiss: () => void;
}

interface ScanResultProps extends ScanVerdictProps, DismissalProps {
  /** Keeps a valid result open. Any other result always waits for a tap. */
  needsAttention?: boolean;
  undo?: { label: string; prompt: Omit<ComponentProps<typeof ConfirmPrompt>, "onCancel"> };
  children: ReactNode;
}

/** Fills the screen with the colour of the result. */
export function ScanResult({
  needsAttention,
  undo,
  dismissLabel,
  onDismiss,
  children,
  ...verdictProps
}: ScanResultProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isUndoing, setIsUndoing] = useState(false);

  const { result } = verdictProps.decision;
  const { foreground, background } = scanResultColors[result];
  const isAutoDismissed = result === "valid" && !needsAttention && !isUndoing;

  const dismissResult = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isAutoDismissed) return;
    const timer = setTimeout(() => dismissResult(), AUTO_DISMISS_MS);
    return () => clearTimeout(timer);
  }, [isAutoDismissed]);

  return (
    <FullScreenModal onRequestClose={onDismiss}>
      <Stack
        gap="none"
        flex
        style={{ backgroundColor: background, paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <ScanVerdict {...verdictProps} />
          {children}
        </ScrollView>
        <Stack gap="sm" padding="lg">
          {undo && isUndoing && (
            <Card>
              <ConfirmPrompt {...undo.prompt} onCancel={() => setIsUndoing(false)} />
            </Card>
          )}
          {undo && !isUndoing && (
            <Touchable onPress={() => setIsUndoing(true)} style={styles.button}>
              <Text variant="bodyStrong" align="center" style={{ color: foreground }}>
                {undo.label}
              </Text>
            </Touchable>
          )}
          <Touchable onPress={onDismiss} style={[styles.button, { backgroundColor: foreground }]}>
            <Text variant="bodyStrong" align="center" style={{ color: background }}>
              {dismissLabel}
            </Text>
          </Touchable>
        </Stack>
      </Stack>
    </FullScreenModal>
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.lg },
  button: {
    minHeight: sizes.primaryButton,
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: radii.md
  }
}));
