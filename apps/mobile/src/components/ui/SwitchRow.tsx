import type { LucideIcon } from "lucide-react-native";
import { Switch } from "react-native";

import { brandColors } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          // The native switch ignores `aria-` props.
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value, disabled: isDisabled }}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={brandColors.white}
        />
      }
    />
  );
}
