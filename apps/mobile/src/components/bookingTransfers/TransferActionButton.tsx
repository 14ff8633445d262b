import type { Transfer, UpdateTransferRequest } from "@rueda/shared/schemas/bookingTransfers";
import { useTranslation } from "react-i18next";

import { useUpdateTransferMutation } from "../../api/bookingTransfersApi";
import { useSheet } from "../../hooks/sheets/useSheet";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Button } from "../ui/Button";

interface TransferActionButtonProps {
  transfer: Transfer;
  state: UpdateTransferRequest["state"];
}

/** Moves the transfer to `state`, after a confirmation. */
export function TransferActionButton({ transfer, state }: TransferActionButtonProps) {
  const { t } = useTranslation(["changes", "common"]);
  const { openSheet, sheetProps } = useSheet();
  const [updateTransfer] = useUpdateTransferMutation();
  const isDestructive = state !== "accepted" && state !== "approved";

  return (
    <>
      <Button
        label={t(`transfer.actions.${state}`)}
        variant={isDestructive ? "secondary" : "primary"}
        isCompact
        flex
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t(`transfer.questions.${state}`)}
        message={t(`transfer.consequences.${isDestructive ? "ended" : state}`)}
        confirmLabel={t("common:actions.confirm")}
        cancelLabel={t("common:actions.notNow")}
        isDestructive={isDestructive}
        onConfirm={() => updateTransfer({ transferId: transfer.id, state }).unwrap()}
        {...sheetProps}
      />
    </>
  );
}
