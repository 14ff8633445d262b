import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { createStyles } from "../../theme/createStyles";
import { radii, spacing } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface InputFrameProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The bordered box around a text input or a picker's current value. */
export function InputFrame({ icon, trailing, isFocused, hasError, children }: InputFrameProps) {
  const styles = useStyles();

  return (
    <Row
      gap="none"
      style={[styles.frame, icon && styles.withIcon, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      {children}
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 52,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface
  },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 3px ${colors.accentSoft}` },
  invalid: { borderColor: colors.danger }
}));
