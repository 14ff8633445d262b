import {
  MAX_BATCH_PAYMENTS,
  type BatchPayment,
  type BatchPaymentOutcome,
  type CollaboratorDancer
} from "@rueda/shared/schemas/collaboratorDancers";
import { chunk, unionBy } from "es-toolkit";
import { useState } from "react";

import { isPermanentError } from "../../api/client/ApiError";
import { useRecordCashBatchMutation } from "../../api/collaboratorDancersApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

export interface InstalmentEntry {
  paymentId: string;
  /** As it was when selected. Its `outstandingCents` is the payment's precondition. */
  dancer: CollaboratorDancer;
  amountCents: number;
  /** An `unconfirmed` payment may have been recorded, so it can only be sent again unchanged. */
  state: "selected" | "unconfirmed" | "recorded" | "refused";
  outcome?: BatchPaymentOutcome;
}

function buildPayment({ paymentId, dancer, amountCents }: InstalmentEntry): BatchPayment {
  return {
    id: paymentId,
    bookingId: dancer.id,
    amountCents,
    expectedOutstandingCents: dancer.outstandingCents
  };
}

function applyOutcome(entry: InstalmentEntry, outcomes: BatchPaymentOutcome[]): InstalmentEntry {
  const outcome = outcomes.find(({ id }) => id === entry.paymentId);
  if (!outcome) return { ...entry, state: "unconfirmed" };
  return { ...entry, outcome, state: outcome.error ? "refused" : "recorded" };
}

/** Holds at most one entry per dancer. */
export function useInstalmentEntries(eventId: string) {
  const { generateUuid } = useDeviceServices();
  const [recordCashBatch] = useRecordCashBatchMutation();
  const [entries, setEntries] = useState<InstalmentEntry[]>([]);

  function saveEntries(newEntries: InstalmentEntry[]) {
    setEntries((current) => unionBy(newEntries, current, ({ dancer }) => dancer.id));
  }

  function selectDancer(dancer: CollaboratorDancer, amountCents = dancer.nextPaymentCents) {
    saveEntries([{ paymentId: generateUuid(), dancer, amountCents, state: "selected" }]);
  }

  function deselectDancer({ id }: CollaboratorDancer) {
    setEntries((current) => current.filter(({ dancer }) => dancer.id !== id));
  }

  /** Rejects when the server refuses a whole batch. */
  async function sendEntries(entriesToSend: InstalmentEntry[]) {
    for (const batch of chunk(entriesToSend, MAX_BATCH_PAYMENTS)) {
      const { data: outcomes = [], error } = await recordCashBatch({
        eventId,
        payments: batch.map(buildPayment)
      });
      if (isPermanentError(error)) throw error;
      saveEntries(batch.map((entry) => applyOutcome(entry, outcomes)));
    }
  }

  return { entries, selectDancer, deselectDancer, sendEntries };
}
