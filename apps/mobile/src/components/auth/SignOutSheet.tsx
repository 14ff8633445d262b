import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../store/hooks";
import { signOut } from "../../store/sessionThunks";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import type { SheetProps } from "../sheets/useSheet";

export function SignOutSheet(sheetProps: SheetProps) {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={t("signOut.confirm")}
      onConfirm={() => dispatch(signOut())}
      {...sheetProps}
    />
  );
}
