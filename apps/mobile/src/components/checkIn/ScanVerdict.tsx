import { getLocalDate } from "@rueda/shared/rules/eventTime";
import CircleCheck from "lucide-react-native/icons/circle-check";
import OctagonX from "lucide-react-native/icons/octagon-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScanDecision } from "../../store/checkIn/scanThunks";
import { createStyles } from "../../theme/createStyles";
import { scanResultColors } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

const resultIcons = { valid: CircleCheck, used: TriangleAlert, invalid: OctagonX };

export function ScanVerdict({ decision, timeZone }: { decision: ScanDecision; timeZone: string }) {
  const { t } = useTranslation("entry");
  const { formatAge, formatDay, formatTime } = useFormatters();
  const styles = useStyles();
  const now = useNow();

  const { result, reason, checkedInAt, guest, isOffline } = decision;
  const Glyph = resultIcons[result];
  const color = scanResultColors[result].foreground;
  const title = t(`results.${result}`, { time: checkedInAt && formatTime(checkedInAt, timeZone) });

  function getExplanation(): string | undefined {
    // The list holds one event, so offline another event's code is unknown too.
    if (reason === "unknown_code" && isOffline) return t("result.notListed");
    if (reason) return t(`reasons.${reason}`);
    if (result !== "used" || !checkedInAt) return undefined;
    return `${formatDay(getLocalDate(new Date(checkedInAt), timeZone))} · ${formatAge(checkedInAt, now)}`;
  }
  const explanation = getExplanation();
  useAnnouncement(title, explanation, guest?.name);

  return (
    <Stack align="center" accessible role="alert">
      <Glyph color={color} size={112} />
      <Text variant="title" align="center" maxFontSizeMultiplier={1.2} style={[styles.title, { color }]}>
        {title}
      </Text>
      {explanation ? (
        <Text variant="heading" align="center" style={{ color }}>
          {explanation}
        </Text>
      ) : null}
      {guest?.name ? (
        <Text variant="title" align="center" style={{ color }}>
          {guest.name}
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
