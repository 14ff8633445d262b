import type { Event } from "@rueda/shared/schemas/events";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScanDecision } from "../../entry/scanThunks";
import { createStyles } from "../../theme/createStyles";
import { radii, scanResultColors, sizes, spacing } from "../../theme/tokens";
import { Card } from "../Card";
import { FullScreenModal } from "../FullScreenModal";
import { ConfirmPrompt } from "../sheets/ConfirmPrompt";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { GuestDetails } from "./GuestDetails";
import { ScanVerdict } from "./ScanVerdict";
import { useUndoConfirmation } from "./useUndoConfirmation";

const AUTO_DISMISS_MS = 4_000;

interface ScanResultProps {
  event: Event;
  decision: ScanDecision;
  dismissLabel: string;
  onDismiss: () => void;
}

/** Fills the screen. Only a valid result with nothing to hand over or collect dismisses itself. */
export function ScanResult({ event, decision, dismissLabel, onDismiss }: ScanResultProps) {
  const { t } = useTranslation("entry");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isUndoing, setIsUndoing] = useState(false);
  const getUndoProps = useUndoConfirmation(event.id, onDismiss);

  const { foreground, background } = scanResultColors[decision.result];
  const admittedGuest = decision.result === "valid" ? decision.guest : undefined;
  const isAutoDismissed =
    admittedGuest?.extras.length === 0 && admittedGuest.outstandingCents === 0 && !isUndoing;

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
          <ScanVerdict decision={decision} timeZone={event.timeZone} />
          {admittedGuest && <GuestDetails guest={admittedGuest} />}
        </ScrollView>
        <Stack gap="sm" padding="lg">
          {admittedGuest && isUndoing && (
            <Card>
              <ConfirmPrompt {...getUndoProps(admittedGuest)} onCancel={() => setIsUndoing(false)} />
            </Card>
          )}
          {admittedGuest && !isUndoing && (
            <Touchable onPress={() => setIsUndoing(true)} style={styles.button}>
              <Text variant="bodyStrong" align="center" style={{ color: foreground }}>
                {t("undo.action")}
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
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.lg },
  button: {
    minHeight: sizes.primaryButton,
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: radii.md
  }
}));
