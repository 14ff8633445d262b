import {
  getCompletingTotalQty,
  listLastHandoverScanIds,
  type HandoverLine
} from "@rueda/shared/rules/extraHandovers";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../i18n/useErrorMessage";
import { createDoorCheckpoint } from "../../store/checkIn/createDoorCheckpoint";
import { undoScan } from "../../store/checkIn/guestThunks";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";
import { useScanSubmission } from "./useScanSubmission";

/** A refusal is returned as `refusalMessage`, or shown as a toast when the caller has unmounted. */
export function useExtraHandover(eventId: string, guest: Guest, line: HandoverLine & { extraId: string }) {
  const { t } = useTranslation("entry");
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const handover = { extraId: line.extraId, size: line.size, totalQty: getCompletingTotalQty(guest, line) };
  const { submitCredential } = useScanSubmission(createDoorCheckpoint(eventId, handover));

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  /** Resolves with the text of the refusal, if there is one. */
  async function submitHandover(): Promise<string | undefined> {
    const { result, reason } = await submitCredential({
      bookingId: guest.bookingId,
      tokenHash: guest.tokenHash
    });
    if (reason) return t(`reasons.${reason}`);
    return result === "used" ? t("handover.used") : undefined;
  }

  async function recordHandover() {
    const message = await submitHandover().catch(getErrorMessage);
    setRefusalMessage(message);
    if (message && !isMounted.current) showToast(message);
  }

  async function undoHandover() {
    for (const scanId of listLastHandoverScanIds(guest, line)) await dispatch(undoScan(eventId, scanId));
    setRefusalMessage(undefined);
  }

  return { recordHandover, undoHandover, refusalMessage };
}
