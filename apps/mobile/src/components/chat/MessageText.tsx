import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import { createStyles } from "../../theme/createStyles";
import { IconLabel } from "../ui/IconLabel";
import { Text } from "../ui/Text";

/** Captures a web address without its trailing punctuation, so `split` returns links at odd indexes. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'»”])/i;

function Link({ url }: { url: string }) {
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const styles = useStyles();

  return (
    <Text role="link" color="info" onPress={() => links.openUrl(url).catch(showError)} style={styles.link}>
      {url}
    </Text>
  );
}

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
    <Text>
      {text
        .split(LINK_PATTERN)
        .map((part, index) => (index % 2 === 1 ? <Link key={index} url={part} /> : part))}
      <View style={{ width: trailingWidth, height: 1 }} />
    </Text>
  );
}

const useStyles = createStyles(() => ({ link: { textDecorationLine: "underline" } }));
