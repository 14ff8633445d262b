import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface CopyRowProps {
  label: string;
  value: string;
  /** `value` in the form that a bank app's field accepts. */
  clipboardText?: string;
}

export function CopyRow({ label, value, clipboardText = value }: CopyRowProps) {
  const { t } = useTranslation("payments");
  const { clipboard } = useDeviceServices();
  const { showToast, showError } = useToast();

  function copyValue() {
    return clipboard
      .copyText(clipboardText)
      .then(() => showToast(t("transfer.copied", { label })), showError);
  }

  return (
    <Row gap="sm">
      <Stack gap="none" flex accessible>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {value}
        </Text>
      </Stack>
      <IconButton icon={Copy} color="accentText" label={t("transfer.copy", { label })} onPress={copyValue} />
    </Row>
  );
}
