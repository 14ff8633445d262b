import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Icon } from "../ui/Icon";
import { InputFrame } from "../ui/InputFrame";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon?: LucideIcon;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, shows the current value and opens a picker. */
export function PickerButton({ label, valueText, icon = ChevronDown, hasError, onPress }: PickerButtonProps) {
  const { t } = useTranslation();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
      <InputFrame hasError={hasError}>
        <Row gap="sm" padding="md" flex>
          <Text color={valueText ? "text" : "textMuted"} flex>
            {valueText ?? t("form.choose")}
          </Text>
          <Icon icon={icon} color="textMuted" />
        </Row>
      </InputFrame>
    </Touchable>
  );
}
