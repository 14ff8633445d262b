import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useState } from "react";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { END_THRESHOLD, useMessageScrolling } from "../../hooks/chat/useMessageScrolling";
import { useReadReceipts } from "../../hooks/chat/useReadReceipts";
import { useTranslationTargets } from "../../hooks/chat/useTranslationTargets";
import { useVisibleMessages } from "../../hooks/chat/useVisibleMessages";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import { getLastSequence, type Timeline } from "../../store/chat/timeline";
import { Stack } from "../ui/Stack";
import { EmptyConversation } from "./EmptyConversation";
import { getRowLayout } from "./getRowLayout";
import { HistoryStatus } from "./HistoryStatus";
import { MessageMenu } from "./MessageMenu";
import { MessageRow } from "./MessageRow";
import { OutboxMenu } from "./OutboxMenu";
import { PhotoViewer } from "./PhotoViewer";
import { ScrollToEndButton } from "./ScrollToEndButton";
import { TypingIndicator } from "./TypingIndicator";

const scrollAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: END_THRESHOLD };

interface MessageListProps {
  channel: string;
  timeline: Timeline;
  timeZone: string;
  summary: Pick<ChatSummary, "unreadCount"> | undefined;
  /** The "New messages" separator precedes the first incoming message after this sequence. */
  unreadAfterSequence: number;
}

export function MessageList({ channel, timeline, timeZone, summary, unreadAfterSequence }: MessageListProps) {
  const { id: userId } = useCurrentUser();
  const messages = useVisibleMessages(channel, timeline.messages);
  const { listRef, ...scrolling } = useMessageScrolling(channel, messages, timeline.firstSequence);
  const { getTranslationProps, chooseTarget } = useTranslationTargets(channel);
  // Ids, so that the menu and the viewer follow an acknowledgement or a deletion.
  const [menuMessageId, setMenuMessageId] = useState<string>();
  const [photoMessageId, setPhotoMessageId] = useState<string>();

  useReadReceipts(channel, { sequence: scrolling.isAtEnd ? getLastSequence(timeline) : 0, summary });

  const findMessage = (id?: string) => (id ? messages.findLast((message) => message.id === id) : undefined);
  const menuMessage = findMessage(menuMessageId);
  const photoMessage = findMessage(photoMessageId);
  const firstUnreadMessage = messages.find(
    ({ sequence, senderId }) => senderId !== userId && (sequence ?? 0) > unreadAfterSequence
  );
  const closeMenu = () => setMenuMessageId(undefined);

  function renderRow({ item: message, index }: ListRenderItemInfo<ChatMessage>) {
    const isOwn = message.senderId === userId;
    return (
      <MessageRow
        message={message}
        timeZone={timeZone}
        isOwn={isOwn}
        isRead={isOwn && message.sequence !== null && message.sequence <= timeline.recipientReadSequence}
        isFirstUnread={message === firstUnreadMessage}
        isHighlighted={message.sequence === scrolling.highlightedSequence}
        onOpenMenu={setMenuMessageId}
        onOpenPhoto={setPhotoMessageId}
        onOpenQuote={scrolling.scrollToSequence}
        {...getRowLayout(message, { previous: messages[index - 1], next: messages[index + 1] }, timeZone)}
        {...getTranslationProps(message)}
      />
    );
  }

  const hasEarlierMessages = timeline.firstSequence > 1;

  return (
    <Stack gap="none" flex>
      {messages.length === 0 && !hasEarlierMessages ? (
        <>
          <EmptyConversation channel={channel} />
          <TypingIndicator channel={channel} />
        </>
      ) : (
        <FlashList
          ref={listRef}
          testID="message-list"
          data={messages}
          renderItem={renderRow}
          keyExtractor={(message) => message.id}
          getItemType={(message) => (message.photoUrl ? "photo" : "text")}
          maintainVisibleContentPosition={scrollAnchoring}
          ListHeaderComponent={
            hasEarlierMessages ? (
              <HistoryStatus error={scrolling.historyError} onRetry={scrolling.loadEarlierPage} />
            ) : null
          }
          ListFooterComponent={<TypingIndicator channel={channel} />}
          onStartReached={scrolling.loadEarlierPage}
          onStartReachedThreshold={1}
          onScroll={scrolling.handleScroll}
          onContentSizeChange={scrolling.handleContentSizeChange}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
        />
      )}
      {!scrolling.isAtEnd && (
        <ScrollToEndButton unreadCount={summary?.unreadCount ?? 0} onPress={scrolling.scrollToEnd} />
      )}
      {menuMessage?.sequence === null && <OutboxMenu message={menuMessage} onClose={closeMenu} />}
      {menuMessage && menuMessage.sequence !== null && (
        <MessageMenu
          message={menuMessage}
          translationTarget={getTranslationProps(menuMessage).translationTarget}
          onTranslate={(target) => chooseTarget(menuMessage.id, target)}
          onClose={closeMenu}
        />
      )}
      {photoMessage?.photoUrl && (
        <PhotoViewer message={photoMessage} onClose={() => setPhotoMessageId(undefined)} />
      )}
    </Stack>
  );
}
