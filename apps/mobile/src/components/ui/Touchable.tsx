import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { pressedOpacity } from "../../theme/tokens";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable component: a button role and a pressed state. */
export function Touchable({ style, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }]}
      {...props}
    />
  );
}
