import { useIsFocused } from "expo-router";
import CameraOff from "lucide-react-native/icons/camera-off";
import Flashlight from "lucide-react-native/icons/flashlight";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useCameraPermission } from "../../hooks/checkIn/useCameraPermission";
import { createStyles } from "../../theme/createStyles";
import { brandColors, spacing } from "../../theme/tokens";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { LoadingState } from "../ui/LoadingState";
import { Viewfinder } from "./Viewfinder";

interface CameraPanelProps {
  isChecking: boolean;
  onScan: (code: string) => void;
}

export function CameraPanel({ isChecking, onScan }: CameraPanelProps) {
  const { t } = useTranslation(["entry", "common"]);
  const { scanner, links } = useDeviceServices();
  const styles = useStyles();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (!permission) return <LoadingState />;

  if (permission !== "granted") {
    return (
      <ScrollView contentContainerStyle={styles.denial}>
        <EmptyState
          icon={CameraOff}
          title={t("scanner.cameraDenied")}
          message={t("scanner.cameraDeniedHint")}
          action={{ label: t("common:actions.openSettings"), onPress: () => links.openSettings() }}
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.camera}>
      {isFocused && <scanner.View isTorchOn={isTorchOn} onScan={onScan} />}
      <Viewfinder hint={isChecking ? t("scanner.checking") : t("scanner.hint")} />
      <View style={styles.torch}>
        <IconButton
          icon={Flashlight}
          label={t("scanner.torch")}
          variant={isTorchOn ? "primary" : "outlined"}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  denial: { flexGrow: 1 },
  camera: { flex: 1, overflow: "hidden", backgroundColor: brandColors.black },
  torch: { position: "absolute", top: spacing.md, right: spacing.md }
}));
