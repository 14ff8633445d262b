import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { useNetworkStatus } from "../../../hooks/useNetworkStatus";
import { createStyles } from "../../../theme/createStyles";
import { IconLabel } from "../IconLabel";
import { Row } from "../Row";

export function OfflineBanner() {
  const { t } = useTranslation();
  const { isOffline } = useNetworkStatus();
  const styles = useStyles();
  if (!isOffline) return null;

  return (
    <Row justify="center" padding="sm" style={styles.banner}>
      <IconLabel icon={WifiOff} label={t("offline")} variant="caption" color="text" />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({ banner: { backgroundColor: colors.surfaceMuted } }));
