import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { brandColors } from "../../theme/tokens";

const QUIET_ZONE_MODULES = 4;

/** The width of a version 2 symbol, the smallest that holds a `qrToken`. A larger one has smaller modules. */
const MIN_SYMBOL_MODULES = 25;

/** Black on white in both themes. `size` includes the quiet zone. */
export function QrCode({ qrToken, size }: { qrToken: string; size: number }) {
  const { t } = useTranslation("entry");

  return (
    <View accessible role="img" aria-label={t("qr.label")}>
      <QRCode
        value={qrToken}
        size={size}
        quietZone={(size / MIN_SYMBOL_MODULES) * QUIET_ZONE_MODULES}
        color={brandColors.black}
        backgroundColor={brandColors.white}
      />
    </View>
  );
}
