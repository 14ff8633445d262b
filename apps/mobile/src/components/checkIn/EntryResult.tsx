import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Guest, ScanOutcome } from "@rueda/shared/schemas/checkIn";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUndoConfirmation } from "../../hooks/checkIn/useUndoConfirmation";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScanDecision } from "../../store/checkIn/Checkpoint";
import { GuestDetails } from "./GuestDetails";
import { OutsideEventBanner } from "./OutsideEventBanner";
import { ReceiptBanner } from "./ReceiptBanner";
import { ScanResult, type DismissalProps } from "./ScanResult";

interface EntryResultProps extends DismissalProps {
  event: EventDetail;
  decision: ScanDecision<ScanOutcome>;
  /** The receipt of the door sale that made this check-in. */
  receipt?: Receipt | null;
}

function hasDoorTasks({ extras, outstandingCents, roomNumber }: Guest): boolean {
  return extras.length > 0 || outstandingCents > 0 || roomNumber !== null;
}

export function EntryResult({ event, decision, receipt, ...dismissalProps }: EntryResultProps) {
  const { t } = useTranslation("entry");
  const { formatAge, formatDay, formatTime } = useFormatters();
  const now = useNow();
  const getUndoProps = useUndoConfirmation(event.id, dismissalProps.onDismiss);
  const [hasOpenedSale, setHasOpenedSale] = useState(false);

  const { result, reason, checkedInAt, guest, scanId, isOffline } = decision;
  const isBookingActive = result !== "invalid" || reason === "unpaid";

  function getExplanation(): string | undefined {
    // The list holds one event, so offline another event's code is unknown too.
    if (reason === "unknown_code" && isOffline) return t("result.notListed");
    if (reason) return t(`reasons.${reason}`);
    if (result !== "used" || !checkedInAt) return undefined;
    return `${formatDay(getLocalDate(new Date(checkedInAt), event.timeZone))} · ${formatAge(checkedInAt, now)}`;
  }

  return (
    <ScanResult
      decision={decision}
      title={t(`results.${result}`, { time: checkedInAt && formatTime(checkedInAt, event.timeZone) })}
      explanation={getExplanation()}
      name={guest?.name}
      needsAttention={hasOpenedSale || Boolean(receipt) || (guest && hasDoorTasks(guest))}
      undo={
        guest && result === "valid"
          ? { label: t("undo.action"), prompt: getUndoProps(guest, scanId) }
          : undefined
      }
      {...dismissalProps}
    >
      {receipt && <ReceiptBanner receipt={receipt} />}
      {result === "valid" && <OutsideEventBanner event={event} />}
      {guest && isBookingActive && (
        <GuestDetails event={event} guest={guest} onSaleOpen={() => setHasOpenedSale(true)} />
      )}
    </ScanResult>
  );
}
