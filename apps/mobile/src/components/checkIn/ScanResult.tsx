import type { Event } from "@rueda/shared/schemas/events";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUndoConfirmation } from "../../hooks/checkIn/useUndoConfirmation";
import type { ScanDecision } from "../../store/checkIn/scanThunks";
import { createStyles } from "../../theme/createStyles";
import { radii, scanResultColors, sizes, spacing } from "../../theme/tokens";
import { ConfirmPrompt } from "../sheets/ConfirmPrompt";
import { Card } from "../ui/Card";
import { FullScreenModal } from "../ui/FullScreenModal";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { GuestDetails } from "./GuestDetails";
import { ScanVerdict } from "./ScanVerdict";

const AUTO_DISMISS_MS = 4_000;

interface ScanResultProps {
  event: Event;
  decision: ScanDecision;
  dismissLabel: string;
  onDismiss: () => void;
}

/** Fills the screen. Only a valid result without extras or an outstanding balance dismisses itself. */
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
