import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";

export function ClaimBookingButton() {
  const { t } = useTranslation("guests");
  const router = useRouter();
  return <Button variant="ghost" label={t("claim.open")} onPress={() => router.navigate("/claim")} />;
}
