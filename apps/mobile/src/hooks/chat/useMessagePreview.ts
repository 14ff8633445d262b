import type { QuotedMessage } from "@rueda/shared/schemas/chat";
import { useTranslation } from "react-i18next";

/** One line of text that represents a message, in a quote or in the staff inbox. */
export function useMessagePreview({ text, deletedAt }: Pick<QuotedMessage, "text" | "deletedAt">): string {
  const { t } = useTranslation("chat");
  if (deletedAt) return t("deletedMessage");
  return text?.replace(/\s+/g, " ") ?? t("photo.label");
}
