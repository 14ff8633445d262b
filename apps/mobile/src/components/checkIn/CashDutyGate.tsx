import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNeedsCashAssignment } from "../../hooks/payments/useNeedsCashAssignment";
import { CashAssignmentPrompt } from "../payments/CashAssignmentPrompt";
import { BottomSheet } from "../sheets/BottomSheet";

interface CashDutyGateProps {
  eventId: string;
  onClose: () => void;
  /** A sheet that records cash. */
  children: ReactNode;
}

/** Asks unassigned staff to assign themselves to the event before it renders `children`. */
export function CashDutyGate({ eventId, onClose, children }: CashDutyGateProps) {
  const { t } = useTranslation("payments");
  const needsAssignment = useNeedsCashAssignment(eventId);
  if (!needsAssignment) return children;

  return (
    <BottomSheet isVisible title={t("cash.record")} onClose={onClose}>
      <CashAssignmentPrompt eventId={eventId} />
    </BottomSheet>
  );
}
