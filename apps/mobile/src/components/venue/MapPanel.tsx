import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { Bounds, MapViewProps } from "../../device/types/map";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { Banner } from "../ui/Banner";
import { EdgePointer } from "./EdgePointer";

/** A map of `height` points that collapses to a notice while its tiles cannot be loaded. */
export function MapPanel({ height, ...mapProps }: MapViewProps & { height: number }) {
  const { t } = useTranslation(["map", "common"]);
  const { MapView } = useDeviceServices();
  const styles = useStyles();
  const [loadStatus, setLoadStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const [attemptCount, setAttemptCount] = useState(0);
  const [bounds, setBounds] = useState<Bounds>();
  const hasFailed = loadStatus === "failed";
  const { markers, selectedMarkerId, onSelectMarker } = mapProps;
  const unselectedBuses = markers.filter(({ id, kind }) => kind === "bus" && id !== selectedMarkerId);

  function reloadMap() {
    setLoadStatus("loading");
    setAttemptCount(attemptCount + 1);
  }

  // A failed map stays mounted, because it can still finish loading from its tile cache.
  return (
    <View>
      <View style={[styles.frame, { height }, hasFailed && styles.hidden]} aria-hidden={hasFailed}>
        <MapView
          key={attemptCount}
          {...mapProps}
          onBoundsChange={setBounds}
          onLoadStatusChange={setLoadStatus}
        />
        {bounds &&
          unselectedBuses.map((bus) => (
            <EdgePointer key={bus.id} marker={bus} bounds={bounds} onSelect={onSelectMarker} />
          ))}
      </View>
      {hasFailed && (
        <Banner
          tone="neutral"
          icon={MapPinOff}
          message={t("loadFailed")}
          action={{ label: t("common:actions.retry"), onPress: reloadMap }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted
  },
  hidden: { position: "absolute", width: "100%", opacity: 0, pointerEvents: "none" }
}));
