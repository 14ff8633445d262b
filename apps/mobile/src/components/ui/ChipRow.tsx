import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Chip } from "./Chip";
import type { SingleChoiceProps } from "./Option";

interface ChipRowProps<Value> extends SingleChoiceProps<Value> {
  /** Independent chips, rendered before the options. */
  children?: ReactNode;
}

/** A horizontally scrolling filter. It extends through its parent's 16 pt padding to both edges. */
export function ChipRow<Value>({ options, value, onChange, children }: ChipRowProps<Value>) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg }
}));
