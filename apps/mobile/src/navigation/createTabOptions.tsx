import type { LucideIcon } from "lucide-react-native";
import type { ColorValue } from "react-native";

/** The `options` of one bottom tab. */
export function createTabOptions(title: string, Glyph: LucideIcon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }: { color: ColorValue }) => <Glyph color={color} size={24} />
  };
}
