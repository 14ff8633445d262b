import type { ScannerViewProps } from "@rueda/mobile/src/device/types/scanner";
import { darkColors, radii, sizes, spacing, typography } from "@rueda/mobile/src/theme/tokens";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

/** Replaces the camera with a field: submitting a `qrToken` scans it. */
export function KeyboardScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  const [code, setCode] = useState("");

  function submitCode() {
    if (code.trim()) onScan(code.trim());
    setCode("");
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.preview, isTorchOn && styles.torch]}>
      <TextInput
        aria-label="Code to scan"
        placeholder="Paste a code, then Enter"
        placeholderTextColor={darkColors.textMuted}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", justifyContent: "center", backgroundColor: darkColors.background },
  torch: { backgroundColor: darkColors.border },
  input: {
    ...typography.caption,
    width: 190,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: darkColors.surfaceMuted,
    color: darkColors.text,
    textAlign: "center"
  }
});
