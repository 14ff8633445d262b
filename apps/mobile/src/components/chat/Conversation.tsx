import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import { useIsFocused } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { isApiError } from "../../api/client/ApiError";
import { useGetEventQuery } from "../../api/eventsApi";
import { usePushSuppression } from "../../hooks/chat/usePushSuppression";
import { useTimeline } from "../../hooks/chat/useTimeline";
import { useUnreadBoundary } from "../../hooks/chat/useUnreadBoundary";
import { useIsInBackground } from "../../hooks/useIsInBackground";
import { getLastSequence, getOpeningSequence } from "../../store/chat/timeline";
import { createStyles } from "../../theme/createStyles";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/query/QueryFallback";
import { RefetchErrorBanner } from "../ui/query/RefetchErrorBanner";
import { Stack } from "../ui/Stack";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";

/** One channel's messages and composer. Give it a `key` when `channel` can change. */
export function Conversation({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const eventQuery = useGetEventQuery(parseChannel(channel).eventId);
  const { timeline, summary, error, hasSynced, isSyncing, requestSync } = useTimeline(channel);
  const syncState = { error, isFetching: false, refetch: requestSync };
  const isFocused = useIsFocused();
  const isVisible = !useIsInBackground() && isFocused;
  // Offline, the summary and the messages in memory are the latest that can be read.
  const isLoaded = summary !== undefined && (hasSynced || error !== undefined);
  const unreadBoundary = useUnreadBoundary(summary, { isVisible, isLoaded });
  usePushSuppression(channel);

  const isMissingUnreadHistory =
    summary !== undefined &&
    summary.unreadCount > 0 &&
    timeline.firstSequence > getOpeningSequence(timeline, summary.readSequence);
  const isMissingChanges =
    !summary || timeline.revision < summary.revision || timeline.outOfOrderRevisions.length > 0;

  if (isApiError(error) && error.code === "BOOKING_REQUIRED") {
    return (
      <EmptyState
        icon={Lock}
        title={t("locked.title")}
        message={t(isEventChannel(channel) ? "locked.event" : "locked.admin")}
      />
    );
  }
  if (timeline.firstSequence === 0 || (isMissingUnreadHistory && isSyncing))
    return <QueryFallback query={syncState} />;
  if (!eventQuery.currentData) return <QueryFallback query={eventQuery} />;

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <RefetchErrorBanner query={syncState} />
      <MessageList
        // A new key opens the list again, at the first unread message.
        key={unreadBoundary < getLastSequence(timeline) ? unreadBoundary : "end"}
        channel={channel}
        timeline={timeline}
        timeZone={eventQuery.currentData.timeZone}
        summary={summary}
        unreadBoundary={unreadBoundary}
        canMarkRead={isVisible && isLoaded && !isMissingUnreadHistory && !isMissingChanges}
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
