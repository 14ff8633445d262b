import { View } from "react-native";
import type { MapMarker } from "../../device/types/map";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, tones } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { getMarkerAppearance } from "./markerAppearance";

/** The marker's coordinates lie at the centre of this box. */
export const MARKER_PIN_SIZE = { width: 120, height: 84 };

interface MarkerPinProps {
  marker: MapMarker;
  isSelected: boolean;
  onSelect?: (markerId: string) => void;
}

export function MarkerPin({ marker, isSelected, onSelect }: MarkerPinProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, tone } = getMarkerAppearance(marker);
  const { foreground } = tones[tone];
  // Outlined stops leave the bus as the only filled marker of its route.
  const isOutlined = marker.kind === "bus_stop";
  const circleColors = {
    backgroundColor: colors[isOutlined ? "surface" : foreground],
    borderColor: colors[isOutlined ? foreground : "surface"]
  };

  return (
    <View pointerEvents={onSelect ? "box-none" : "none"} style={styles.box}>
      <Touchable
        aria-label={marker.label}
        aria-selected={isSelected}
        disabled={!onSelect}
        onPress={() => onSelect?.(marker.id)}
        style={styles.target}
      >
        <View style={[styles.circle, circleColors, isSelected && styles.selected]}>
          <Icon
            icon={icon}
            color={isOutlined ? foreground : "surface"}
            size={isSelected || marker.kind === "bus" ? 20 : 16}
          />
        </View>
      </Touchable>
      <Text
        aria-hidden
        variant="label"
        color={marker.isStale ? "textMuted" : "text"}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {marker.label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { ...MARKER_PIN_SIZE, alignItems: "center", justifyContent: "center" },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center"
  },
  circle: { padding: 6, borderRadius: radii.pill, borderWidth: 2 },
  selected: { padding: 8, borderWidth: 3, borderColor: colors.text },
  label: {
    position: "absolute",
    bottom: 3,
    maxWidth: "100%",
    paddingHorizontal: 6,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.surface,
    pointerEvents: "none"
  }
}));
