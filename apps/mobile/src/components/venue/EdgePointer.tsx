import { round } from "es-toolkit";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import type { Bounds, MapMarker } from "../../device/types/map";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing, tones } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { getEdgePlacement } from "./getEdgePlacement";
import { getMarkerAppearance } from "./markerAppearance";

interface EdgePointerProps {
  marker: MapMarker;
  bounds: Bounds;
  onSelect?: (markerId: string) => void;
}

/** Points from the map's edge to a marker outside `bounds`. Renders nothing while the marker is visible. */
export function EdgePointer({ marker, bounds, onSelect }: EdgePointerProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const placement = getEdgePlacement(marker, bounds);
  if (!placement) return null;

  const { leftPercent, topPercent, bearingDegrees, distanceKilometres } = placement;
  const { icon, tone } = getMarkerAppearance(marker);
  const distance = `${formatNumber(round(distanceKilometres, distanceKilometres < 10 ? 1 : 0))} km`;
  // The opposite translation keeps a pointer of any size inside the area.
  const position = {
    left: `${leftPercent}%`,
    top: `${topPercent}%`,
    transform: [{ translateX: `${-leftPercent}%` }, { translateY: `${-topPercent}%` }]
  } as const;

  return (
    <View style={styles.area}>
      <Touchable
        aria-label={`${marker.label}, ${distance}`}
        onPress={() => onSelect?.(marker.id)}
        style={[styles.target, position]}
      >
        <View style={[styles.badge, { backgroundColor: colors[tones[tone].foreground] }]}>
          <Row gap="none">
            <Icon icon={icon} color="surface" size={16} />
            <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
              <Icon icon={ArrowUp} color="surface" size={16} />
            </View>
          </Row>
          <Text variant="label" color="surface" isTabular allowFontScaling={false}>
            {distance}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The bottom margin leaves Mapbox's logo and attribution uncovered.
  area: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xxl,
    left: spacing.xs,
    pointerEvents: "box-none"
  },
  target: { alignSelf: "flex-start", minHeight: sizes.touchTarget, justifyContent: "center" },
  badge: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.surface
  }
}));
