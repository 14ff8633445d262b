import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChatMessage } from "../../store/chat/outboxSlice";
import { IconLabel } from "../ui/IconLabel";
import { LinkedText } from "../ui/LinkedText";

interface MessageTextProps {
  message: ChatMessage;
  /** Kept free at the end of the last line, or on a new line when it does not fit. */
  trailingWidth: number;
}

export function MessageText({ message: { text, deletedAt }, trailingWidth }: MessageTextProps) {
  const { t } = useTranslation("chat");
  if (deletedAt) {
    return (
      <View style={{ paddingRight: trailingWidth }}>
        <IconLabel icon={Ban} label={t("deletedMessage")} />
      </View>
    );
  }
  if (!text) return null;

  return (
    <LinkedText text={text}>
      <View style={{ width: trailingWidth, height: 1 }} />
    </LinkedText>
  );
}
