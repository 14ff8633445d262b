import { parseChannel } from "@rueda/shared/schemas/realtime";
import Headset from "lucide-react-native/icons/headset";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { createStyles } from "../../theme/createStyles";
import { EmptyState } from "../ui/EmptyState";

function getAudience(channel: string, userId: string) {
  const { attendeeId } = parseChannel(channel);
  if (attendeeId === undefined) return "event";
  return attendeeId === userId ? "admin" : "staff";
}

export function EmptyConversation({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const audience = getAudience(channel, useCurrentUser().id);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={audience === "event" ? MessagesSquare : Headset}
        title={t("empty.title")}
        message={t(`empty.${audience}`)}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({ content: { flexGrow: 1 } }));
