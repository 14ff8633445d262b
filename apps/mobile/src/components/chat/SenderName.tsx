import { useTranslation } from "react-i18next";

import { pickBySeed } from "../../theme/pickBySeed";
import { Text } from "../ui/Text";

/** The same colour as the initials in the sender's `Avatar`. */
export function getSenderColor(name: string) {
  return pickBySeed(["accentText", "info", "success", "danger"] as const, name);
}

/** `name` is empty for a deleted account. */
export function SenderName({ name, isStaff }: { name: string; isStaff?: boolean }) {
  const { t } = useTranslation("chat");

  return (
    <Text variant="label" color={name ? getSenderColor(name) : "textMuted"} numberOfLines={1}>
      {name || t("deletedAccount")}
      {isStaff && <Text variant="caption" color="textMuted">{` · ${t("organiser")}`}</Text>}
    </Text>
  );
}
