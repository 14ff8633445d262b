import { getTokenHash, type ScanCredential } from "@rueda/shared/rules/entry";
import { useRef, useState } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { Checkpoint, CheckpointOutcome, ScanDecision } from "../../store/checkIn/Checkpoint";
import { submitScan } from "../../store/checkIn/submitScan";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch } from "../useAppStore";

const feedbackByResult = { valid: "success", used: "warning", invalid: "error" } as const;

/** Submits scans and holds the latest decision until it is dismissed. */
export function useScanSubmission<Outcome extends CheckpointOutcome>(checkpoint: Checkpoint<Outcome>) {
  const dispatch = useAppDispatch();
  const { id: scannerId } = useCurrentUser();
  const { generateUuid, haptics } = useDeviceServices();
  const [decision, setDecision] = useState<ScanDecision<Outcome>>();

  // A request that timed out may have been recorded. Only a repeat of its id is valid again.
  const unansweredIds = useRef(new Map<string, string>());

  async function submitCredential(credential: ScanCredential): Promise<ScanDecision<Outcome>> {
    const scanKey = JSON.stringify([checkpoint.target, getTokenHash(credential)]);
    const id = unansweredIds.current.get(scanKey) ?? generateUuid();
    unansweredIds.current.set(scanKey, id);

    const newDecision = await dispatch(submitScan(checkpoint, { scannerId, body: { ...credential, id } }));
    if (!newDecision.isOffline || newDecision.result === "valid") unansweredIds.current.delete(scanKey);
    haptics.playFeedback(feedbackByResult[newDecision.result]);
    setDecision(newDecision);
    return newDecision;
  }

  return { decision, submitCredential, dismissDecision: () => setDecision(undefined) };
}
