import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { typography, type ColorName, type TextVariant } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Uses fixed-width digits, for money and times. */
  isTabular?: boolean;
  /** Fills the remaining width of a `Row`. */
  flex?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  isTabular,
  flex,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <NativeText
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        flex && styles.flex,
        style
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(() => ({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
  flex: { flex: 1 }
}));
