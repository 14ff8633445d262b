import type { Transfer, UpdateTransferRequest } from "@rueda/shared/schemas/bookingChanges";
import { useTranslation } from "react-i18next";

import { useUpdateTransferMutation } from "../../api/bookingChangesApi";
import { Button } from "../Button";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { useSheet } from "../sheets/useSheet";

interface TransferActionButtonProps {
  transfer: Transfer;
  state: UpdateTransferRequest["state"];
}

/** Moves the transfer to `state`, after a confirmation. */
export function TransferActionButton({ transfer, state }: TransferActionButtonProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { openSheet, sheetProps } = useSheet();
  const [updateTransfer] = useUpdateTransferMutation();
  const isEnding = state !== "accepted" && state !== "approved";

  return (
    <>
      <Button
        label={t(`transfer.actions.${state}`)}
        variant={isEnding ? "secondary" : "primary"}
        isCompact
        flex
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t(`transfer.questions.${state}`)}
        message={t(`transfer.consequences.${isEnding ? "ended" : state}`)}
        confirmLabel={t("common:actions.confirm")}
        cancelLabel={t("common:actions.notNow")}
        isDestructive={isEnding}
        onConfirm={() => updateTransfer({ transferId: transfer.id, state }).unwrap()}
        {...sheetProps}
      />
    </>
  );
}
