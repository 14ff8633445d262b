import { useTranslation } from "react-i18next";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { signOut } from "../../store/accounts/sessionThunks";
import { selectQueuedScans } from "../../store/checkIn/checkInSelectors";
import { scansDequeued } from "../../store/checkIn/scanQueueSlice";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Banner } from "../ui/Banner";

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
