import { useRef, useState } from "react";

import type { Checkpoint, CheckpointOutcome } from "../../store/checkIn/Checkpoint";
import { useToast } from "../useToast";
import { useScanSubmission } from "./useScanSubmission";

/** A code has left the camera's view once it has not been reported for this long. */
const OUT_OF_VIEW_MS = 1_500;

/** Turns the camera's stream of detections into one scan per presented code. */
export function useCodeScanning<Outcome extends CheckpointOutcome>(checkpoint: Checkpoint<Outcome>) {
  const { showError } = useToast();
  const { decision, submitCredential, dismissDecision } = useScanSubmission(checkpoint);
  const [isChecking, setIsChecking] = useState(false);

  // Refs, because the camera reports several frames before React renders again.
  const isLocked = useRef(false);
  const lastScan = useRef({ code: "", repeatedAt: 0 });

  async function handleCode(code: string) {
    if (code === lastScan.current.code) {
      const isStillInView = Date.now() - lastScan.current.repeatedAt < OUT_OF_VIEW_MS;
      lastScan.current.repeatedAt = Date.now();
      if (isStillInView) return;
    }
    if (isLocked.current) return;
    isLocked.current = true;
    lastScan.current = { code, repeatedAt: 0 };

    setIsChecking(true);
    try {
      await submitCredential({ qrToken: code.trim() });
    } catch (error) {
      showError(error);
      lastScan.current.repeatedAt = Date.now();
      isLocked.current = false;
    }
    setIsChecking(false);
  }

  function resumeScanning() {
    dismissDecision();
    isLocked.current = false;
  }

  return { decision, isChecking, handleCode, resumeScanning };
}
