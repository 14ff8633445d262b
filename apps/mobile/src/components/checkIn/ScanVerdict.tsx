import CircleCheck from "lucide-react-native/icons/circle-check";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ScanDecision } from "../../store/checkIn/Checkpoint";
import { createStyles } from "../../theme/createStyles";
import { scanResultColors } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

const resultIcons = { valid: CircleCheck, used: TriangleAlert, invalid: OctagonX };

export interface ScanVerdictProps {
  decision: ScanDecision;
  title: string;
  explanation?: string;
  name?: string;
}

export function ScanVerdict({ decision: { result, isOffline }, title, explanation, name }: ScanVerdictProps) {
  const { t } = useTranslation("entry");
  const styles = useStyles();
  useAnnouncement(title, explanation, name);

  const Glyph = resultIcons[result];
  const color = scanResultColors[result].foreground;

  return (
    <Stack gap="sm" align="center" accessible role="alert">
      <Glyph color={color} size={72} />
      <Text variant="title" align="center" maxFontSizeMultiplier={1.2} style={[styles.title, { color }]}>
        {title}
      </Text>
      {explanation ? (
        <Text variant="heading" align="center" style={{ color }}>
          {explanation}
        </Text>
      ) : null}
      {name ? (
        <Text variant="title" align="center" style={{ color }}>
          {name}
        </Text>
      ) : null}
      {isOffline && (
        <Text variant="label" align="center" style={{ color }}>
          {t("result.offline")}
        </Text>
      )}
    </Stack>
  );
}

// Larger than the type scale, to be readable at arm's length.
const useStyles = createStyles(() => ({ title: { fontSize: 40, lineHeight: 46 } }));
