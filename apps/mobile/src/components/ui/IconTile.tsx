import type { LucideIcon } from "lucide-react-native";

import { radii, tones, type Tone } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Stack } from "./Stack";

const tileSizes = {
  medium: { width: 40, height: 40, borderRadius: radii.sm },
  large: { width: 72, height: 72, borderRadius: radii.pill }
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof tileSizes;
}

export function IconTile({ icon, tone = "accent", size = "medium" }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <Stack align="center" justify="center" style={[tileSizes[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size === "large" ? 32 : 20} />
    </Stack>
  );
}
