import { clamp } from "es-toolkit";
import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { radii, type ColorName } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, max, label, color = "accent" }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = max > 0 ? clamp(Math.round((value / max) * 100), 0, 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 10, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: "100%", borderRadius: radii.pill }
}));
