import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { announceText } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface StepperProps {
  /** Names the quantity in the buttons' accessible names. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Stepper({ label, value, onChange, min = 0, max }: StepperProps) {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announceText(String(nextValue));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        variant="outlined"
        label={t("stepper.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="bodyStrong" align="center" isTabular style={{ minWidth: spacing.xl }}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="outlined"
        label={t("stepper.increase", { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}
