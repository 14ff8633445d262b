import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { useHasSharingEnded } from "../../hooks/locations/useHasSharingEnded";
import { useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { selectBroadcastRouteId } from "../../store/bus/busBroadcastSlice";
import {
  selectHasStopFailed,
  selectPendingStopEventIds,
  selectSharingEventIds
} from "../../store/locations/locationSharingSlice";
import { createStyles } from "../../theme/createStyles";
import { IconLabel } from "../ui/IconLabel";
import { Row } from "../ui/Row";

function useIndicatorKind() {
  const { isOffline } = useNetworkStatus();
  const isBroadcasting = useAppSelector(selectBroadcastRouteId) !== null;
  const [sharingEventId] = useAppSelector(selectSharingEventIds);
  const [stoppingEventId] = useAppSelector(selectPendingStopEventIds);
  const hasStopFailed = useAppSelector(selectHasStopFailed);
  const hasEnded = useHasSharingEnded(stoppingEventId);

  if (isBroadcasting) return "bus";
  if (sharingEventId) return "group";
  return stoppingEventId && !hasEnded && (isOffline || hasStopFailed) ? "stopPending" : undefined;
}

/** Shown on every screen while other people can see this phone's position. */
export function SharingIndicator() {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const kind = useIndicatorKind();
  if (!kind) return null;

  const isWarning = kind === "stopPending";
  return (
    <Row justify="center" padding="xs" style={isWarning ? styles.warning : styles.active}>
      <IconLabel
        icon={Navigation}
        label={t(`indicator.${kind}`)}
        variant="caption"
        color={isWarning ? "danger" : "success"}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  active: { backgroundColor: colors.successSoft },
  warning: { backgroundColor: colors.dangerSoft }
}));
