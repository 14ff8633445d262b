import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { useBlockUserMutation } from "../../api/attendeesApi";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

interface BlockUserSheetProps extends SheetProps {
  user: Pick<PublicProfile, "id" | "name">;
  onBlocked?: () => void;
}

export function BlockUserSheet({ user: { id, name }, onBlocked, ...sheetProps }: BlockUserSheetProps) {
  const { t } = useTranslation("people");
  const { showToast } = useToast();
  const [blockUser] = useBlockUserMutation();

  async function confirmBlock() {
    await blockUser({ id, name }).unwrap();
    showToast(t("block.done", { name }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      title={t("block.title", { name })}
      message={t("block.message")}
      confirmLabel={t("block.action")}
      isDestructive
      onConfirm={confirmBlock}
      {...sheetProps}
    />
  );
}
