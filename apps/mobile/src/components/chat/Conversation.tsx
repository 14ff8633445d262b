import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import Lock from "lucide-react-native/icons/lock";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { isApiError } from "../../api/client/ApiError";
import { useGetEventQuery } from "../../api/eventsApi";
import { useTimeline } from "../../hooks/chat/useTimeline";
import { createStyles } from "../../theme/createStyles";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/query/QueryFallback";
import { RefetchErrorBanner } from "../ui/query/RefetchErrorBanner";
import { Stack } from "../ui/Stack";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";

interface ConversationProps {
  channel: string;
  /** Undefined while it loads, and offline. */
  summary: (Pick<ChatSummary, "readSequence" | "unreadCount"> & { isMuted?: boolean }) | undefined;
}

/** One channel's messages and composer. Give it a `key` when `channel` can change. */
export function Conversation({ channel, summary }: ConversationProps) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const eventQuery = useGetEventQuery(parseChannel(channel).eventId);
  const { timeline, error, requestSync } = useTimeline(channel);
  const syncState = { error, isFetching: false, refetch: requestSync };

  // The "New messages" separator stays where it was when the chat was opened.
  const [initialSummary, setInitialSummary] = useState(summary);
  if (summary && !initialSummary) setInitialSummary(summary);

  if (isApiError(error) && error.code === "BOOKING_REQUIRED") {
    return (
      <EmptyState
        icon={Lock}
        title={t("locked.title")}
        message={t(isEventChannel(channel) ? "locked.event" : "locked.admin")}
      />
    );
  }
  if (timeline.firstSequence === 0) return <QueryFallback query={syncState} />;
  if (!eventQuery.currentData) return <QueryFallback query={eventQuery} />;

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <RefetchErrorBanner query={syncState} />
      <MessageList
        channel={channel}
        timeline={timeline}
        timeZone={eventQuery.currentData.timeZone}
        summary={summary}
        unreadAfterSequence={initialSummary?.unreadCount ? initialSummary.readSequence : Infinity}
      />
      {summary?.isMuted ? (
        <Stack padding="md">
          <Banner tone="neutral" icon={VolumeX} title={t("errors.CHAT_MUTED")} message={t("mute.hint")} />
        </Stack>
      ) : (
        <Composer channel={channel} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(() => ({ container: { flex: 1 } }));
