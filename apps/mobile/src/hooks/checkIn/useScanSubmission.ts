import { getTokenHash, type ScanCredential } from "@rueda/shared/rules/entry";
import { useRef, useState } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { submitScan, type ScanDecision } from "../../store/checkIn/scanThunks";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch } from "../useAppStore";

const feedbackByResult = { valid: "success", used: "warning", invalid: "error" } as const;

/** Submits one scan at a time and holds its decision until it is dismissed. */
export function useScanSubmission(eventId: string) {
  const dispatch = useAppDispatch();
  const { id: scannerId } = useCurrentUser();
  const { generateUuid, haptics } = useDeviceServices();
  const [decision, setDecision] = useState<ScanDecision>();

  // A request that timed out may have checked the guest in. Only a repeat of its id is valid again.
  const unansweredIds = useRef(new Map<string, string>());

  async function submitCredential(credential: ScanCredential): Promise<void> {
    const tokenHash = getTokenHash(credential);
    const id = unansweredIds.current.get(tokenHash) ?? generateUuid();
    unansweredIds.current.set(tokenHash, id);

    const newDecision = await dispatch(submitScan({ eventId, scannerId, body: { ...credential, id } }));
    if (!newDecision.isOffline || newDecision.result === "valid") unansweredIds.current.delete(tokenHash);
    haptics.playFeedback(feedbackByResult[newDecision.result]);
    setDecision(newDecision);
  }

  return { decision, submitCredential, dismissDecision: () => setDecision(undefined) };
}
