import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = "text", size = 20 }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
