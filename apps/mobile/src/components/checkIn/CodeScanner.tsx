import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useCodeScanning } from "../../hooks/checkIn/useCodeScanning";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import type { Checkpoint, CheckpointOutcome, ScanDecision } from "../../store/checkIn/Checkpoint";
import { createStyles } from "../../theme/createStyles";
import { Stack } from "../ui/Stack";
import { CameraPanel } from "./CameraPanel";

interface CodeScannerProps<Outcome extends CheckpointOutcome> {
  checkpoint: Checkpoint<Outcome>;
  /** Ignores codes, for as long as a sheet covers the camera. */
  isPaused?: boolean;
  renderResult: (decision: ScanDecision<Outcome>, onDismiss: () => void) => ReactNode;
  /** The panel below the camera. */
  children: ReactNode;
}

export function CodeScanner<Outcome extends CheckpointOutcome>({
  checkpoint,
  isPaused,
  renderResult,
  children
}: CodeScannerProps<Outcome>) {
  const styles = useStyles();
  const { decision, isChecking, handleCode, resumeScanning } = useCodeScanning(checkpoint);
  useKeepAwake("scanner");

  return (
    <>
      <CameraPanel isChecking={isChecking} onScan={isPaused ? noop : handleCode} />
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        <Stack gap="lg" padding="lg">
          {children}
        </Stack>
      </ScrollView>
      {decision && renderResult(decision, resumeScanning)}
    </>
  );
}

const useStyles = createStyles(() => ({ panel: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" } }));
