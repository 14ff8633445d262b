import type { Transfer, UpdateTransferRequest } from "@rueda/shared/schemas/bookingTransfers";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateTransferMutation } from "../../api/bookingTransfersApi";
import { useConditionsAcceptance } from "../../hooks/bookings/useConditionsAcceptance";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { ConditionsAcceptance } from "../bookings/ConditionsAcceptance";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Button } from "../ui/Button";

const stateConflictSchema = z.object({
  code: z.literal("TRANSFER_STATE_INVALID"),
  details: z.object({ state: z.enum(["approved", "declined", "withdrawn", "rejected"]) })
});

/** Selects the text that names the state in which another user has left the transfer. */
function refineError(error: unknown): unknown {
  const conflict = stateConflictSchema.safeParse(error).data;
  return conflict ? { code: `${conflict.code}_${conflict.details.state}` } : error;
}

interface TransferActionButtonProps {
  transfer: Transfer;
  state: UpdateTransferRequest["state"];
}

/** Moves the transfer to `state`, after a confirmation. */
export function TransferActionButton({ transfer, state }: TransferActionButtonProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { openSheet, sheetProps } = useSheet();
  const { showToast, showError } = useToast();
  const [updateTransfer] = useUpdateTransferMutation();
  const isSubmitted = useRef(false);
  const [expectedOutstandingCents, setExpectedOutstandingCents] = useState<number>();
  const conditions = state === "accepted" ? transfer.conditions : null;
  const { acceptedConditions, isAcceptanceMissing, acceptanceProps } = useConditionsAcceptance(conditions);
  const isDestructive = state !== "accepted" && state !== "approved";

  // A refetch unmounts the card of a transfer that another user has closed, and this sheet with it.
  const reportInterruption = useEffectEvent(() => {
    if (sheetProps.isVisible && !isSubmitted.current) showError({ code: "TRANSFER_STATE_INVALID" });
  });
  useEffect(() => () => reportInterruption(), []);

  function requestConfirmation() {
    isSubmitted.current = false;
    setExpectedOutstandingCents(transfer.outstandingCents);
    openSheet();
  }

  /** Shows the outcome in a toast, which outlives the card. */
  async function submitState() {
    // A rejection keeps the sheet open.
    if (isAcceptanceMissing) return Promise.reject({ code: "CONDITIONS_NOT_ACCEPTED" });
    isSubmitted.current = true;
    const { error } = await updateTransfer({
      transferId: transfer.id,
      state,
      expectedOutstandingCents,
      acceptedConditions
    });
    if (error) showError(refineError(error));
    else showToast(t(`transfer.outcomes.${isDestructive ? "ended" : state}`));
  }

  return (
    <>
      <Button
        label={t(`transfer.actions.${state}`)}
        variant={isDestructive ? "secondary" : "primary"}
        isDisabled={state === "approved" && transfer.refundDueCents > 0}
        isCompact
        flex
        onPress={requestConfirmation}
      />
      <ConfirmSheet
        title={t(`transfer.questions.${state}`)}
        message={t(`transfer.consequences.${isDestructive ? "ended" : state}`)}
        confirmLabel={t("common:actions.confirm")}
        cancelLabel={t("common:actions.notNow")}
        isDestructive={isDestructive}
        onConfirm={submitState}
        {...sheetProps}
      >
        {conditions ? <ConditionsAcceptance conditions={conditions} {...acceptanceProps} /> : null}
      </ConfirmSheet>
    </>
  );
}
