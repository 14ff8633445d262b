import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import type { Scanner, ScannerViewProps } from "../types/scanner";
import { createPermissionControl } from "./createPermissionControl";

function CameraScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: Scanner = {
  ...createPermissionControl(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  View: CameraScannerView
};
