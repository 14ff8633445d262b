import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BusStop } from "@rueda/shared/schemas/bus";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii, spacing } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface BusTimelineProps {
  stops: BusStop[];
  timeZone: string;
  nextStopId?: string;
  hasChevrons?: boolean;
  onPressStop?: (stop: BusStop) => void;
}

export function BusTimeline({ stops, timeZone, nextStopId, hasChevrons, onPressStop }: BusTimelineProps) {
  const { t } = useTranslation("bus");
  const { formatTime, formatDay } = useFormatters();
  const styles = useStyles();

  if (stops.length === 0)
    return (
      <Text color="textMuted" style={styles.details}>
        {t("noStops")}
      </Text>
    );

  return stops.map((stop, index) => {
    const isNext = stop.id === nextStopId;
    const day = formatDay(getLocalDate(new Date(stop.time), timeZone));
    return (
      <Touchable
        key={stop.id}
        disabled={!onPressStop}
        onPress={() => onPressStop?.(stop)}
        style={styles.stop}
      >
        <View style={styles.track}>
          <View style={[styles.segment, index > 0 && styles.line]} />
          <View style={[styles.dot, isNext && styles.nextDot]} />
          <View style={[styles.segment, index < stops.length - 1 && styles.line]} />
        </View>
        <Stack gap="none" flex style={styles.details}>
          <Text variant={isNext ? "bodyStrong" : "body"}>{stop.name}</Text>
          <Text variant="caption" color={isNext ? "accentText" : "textMuted"}>
            {isNext ? t("nextStop", { day }) : day}
          </Text>
        </Stack>
        <Text variant="bodyStrong" color={isNext ? "accentText" : "text"} isTabular>
          {formatTime(stop.time, timeZone)}
        </Text>
        {hasChevrons && <Icon icon={ChevronRight} color="textMuted" />}
      </Touchable>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  stop: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { paddingVertical: spacing.md },
  track: { width: 40, alignSelf: "stretch", alignItems: "center" },
  segment: { flex: 1, width: 2 },
  line: { backgroundColor: colors.border },
  dot: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.borderStrong },
  nextDot: { width: 18, height: 18, borderColor: colors.accentText, backgroundColor: colors.accent }
}));
