import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";

export function SurplusRoleBanner({ surplusRole }: { surplusRole: "leader" | "follower" }) {
  const { t } = useTranslation("questions");
  return (
    <Banner icon={Hourglass} title={t(`roles.surplus.${surplusRole}`)} message={t("roles.surplusHint")} />
  );
}
