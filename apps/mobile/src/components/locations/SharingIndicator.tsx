import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectBroadcastRouteId } from "../../store/bus/busBroadcastSlice";
import { selectSharingEventIds } from "../../store/locations/locationSharingSlice";
import { createStyles } from "../../theme/createStyles";
import { IconLabel } from "../ui/IconLabel";
import { Row } from "../ui/Row";

/** Shown on every screen while other people can see this phone's position. */
export function SharingIndicator() {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const isSharing = useAppSelector((state) => selectSharingEventIds(state).length > 0);
  const isBroadcasting = useAppSelector(selectBroadcastRouteId) !== null;
  if (!isSharing && !isBroadcasting) return null;

  return (
    <Row justify="center" padding="xs" aria-live="polite" style={styles.indicator}>
      <IconLabel
        icon={Navigation}
        label={t(isBroadcasting ? "indicator.bus" : "indicator.group")}
        variant="caption"
        color="success"
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({ indicator: { backgroundColor: colors.successSoft } }));
