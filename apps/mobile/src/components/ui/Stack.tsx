import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type SpacingName } from "../../theme/tokens";

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Fills the remaining space of the parent. */
  flex?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = "md", padding, align, justify, flex, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined
  };

  return <View style={[layout, style]} {...props} />;
}
