import type { LucideIcon } from "lucide-react-native";
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ComponentRef,
  type ReactNode
} from "react";
import { TextInput } from "react-native";

import { WindowFocusContext } from "../../hooks/sheets/useModalWindowFocus";
import { createStyles } from "../../theme/createStyles";
import { sizes, spacing, typography } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { InputFrame } from "./InputFrame";

export interface InputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, "style"> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  hasError?: boolean;
  /** Uses the title typography, for the one amount of a payment form. */
  isLarge?: boolean;
}

/** An unlabelled text input. Forms use `TextField`. */
export function Input({
  ref,
  icon,
  trailing,
  hasError,
  isLarge,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasWindowFocus = use(WindowFocusContext);
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  useImperativeHandle(ref, () => input.current as ComponentRef<typeof TextInput>, []);
  useEffect(() => {
    if (autoFocus && hasWindowFocus) input.current?.focus();
  }, [autoFocus, hasWindowFocus]);

  return (
    <InputFrame icon={icon} trailing={trailing} isFocused={isFocused} hasError={hasError}>
      <TextInput
        ref={input}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, isLarge && typography.title]}
        {...props}
      />
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text
  },
  multiline: { minHeight: 120, textAlignVertical: "top" }
}));
