import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../hooks/useAppStore";
import { selectPendingPath } from "../../store/navigation/pendingPathSlice";
import { Banner } from "../ui/Banner";

/** Explains the sign-in screen to someone who has opened an access link. */
export function PendingClaimBanner() {
  const { t } = useTranslation("guests");
  const pendingPath = useAppSelector(selectPendingPath);
  return pendingPath?.startsWith("/claim") ? <Banner message={t("claim.signInHint")} /> : null;
}
