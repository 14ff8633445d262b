import { useTranslation } from "react-i18next";

import { selectQueuedScans } from "../../entry/entrySelectors";
import { scansDequeued } from "../../entry/scanQueueSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { signOut } from "../../store/sessionThunks";
import { Banner } from "../Banner";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import type { SheetProps } from "../sheets/useSheet";

export function SignOutSheet(sheetProps: SheetProps) {
  const { t } = useTranslation(["auth", "entry"]);
  const dispatch = useAppDispatch();
  const queuedScans = useAppSelector(selectQueuedScans);

  function confirmSignOut() {
    dispatch(scansDequeued(queuedScans));
    return dispatch(signOut());
  }

  return (
    <ConfirmSheet
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={t("signOut.confirm")}
      isDestructive={queuedScans.length > 0}
      onConfirm={confirmSignOut}
      {...sheetProps}
    >
      {queuedScans.length > 0 && (
        <Banner
          tone="danger"
          title={t("entry:queue.waiting", { count: queuedScans.length })}
          message={t("entry:queue.signOutWarning")}
        />
      )}
    </ConfirmSheet>
  );
}
