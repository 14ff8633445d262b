import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { brandColors } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

const SYMBOL_SIZE = 180;
const QUIET_ZONE_SIZE = 20;

/** EPC069-12 prescribes error correction level M. */
export function EpcQrCode({ payload }: { payload: string }) {
  const { t } = useTranslation("payments");

  return (
    <Stack gap="sm" align="center">
      <View accessible role="img" aria-label={t("transfer.qrLabel")}>
        <QRCode
          value={payload}
          ecl="M"
          size={SYMBOL_SIZE}
          quietZone={QUIET_ZONE_SIZE}
          color={brandColors.black}
          backgroundColor={brandColors.white}
        />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t("transfer.qrHint")}
      </Text>
    </Stack>
  );
}
