import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useState } from "react";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useMessageScrolling } from "../../hooks/chat/useMessageScrolling";
import { isUnread, useReadReceipts } from "../../hooks/chat/useReadReceipts";
import { useTranslationTargets } from "../../hooks/chat/useTranslationTargets";
import { useViewedSequence } from "../../hooks/chat/useViewedSequence";
import { useVisibleMessages } from "../../hooks/chat/useVisibleMessages";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import type { Timeline } from "../../store/chat/timeline";
import { Stack } from "../ui/Stack";
import { EmptyConversation } from "./EmptyConversation";
import { getRowLayout } from "./getRowLayout";
import { HistoryStatus } from "./HistoryStatus";
import { MessageMenu } from "./MessageMenu";
import { MessageRow } from "./MessageRow";
import { OutboxMenu } from "./OutboxMenu";
import { PhotoViewer } from "./PhotoViewer";
import { ScrollToEndButton } from "./ScrollToEndButton";
import { SourceLanguageSheet } from "./SourceLanguageSheet";
import { TypingIndicator } from "./TypingIndicator";

const scrollAnchoring = { startRenderingFromBottom: true };

interface MessageListProps {
  channel: string;
  timeline: Timeline;
  timeZone: string;
  /** Undefined while it loads, and offline. */
  summary: ChatSummary | undefined;
  /** The list opens at the first incoming message after this sequence, below a "New messages" separator. */
  unreadBoundary: number;
  canMarkRead: boolean;
}

export function MessageList({
  channel,
  timeline,
  timeZone,
  summary,
  unreadBoundary,
  canMarkRead
}: MessageListProps) {
  const { id: userId } = useCurrentUser();
  const messages = useVisibleMessages(channel, timeline.messages);
  const findUnreadIndex = (readSequence: number) =>
    messages.findIndex((message) => isUnread(message, userId, readSequence));
  const separatorIndex = findUnreadIndex(unreadBoundary);

  const { listRef, ...scrolling } = useMessageScrolling(channel, {
    messages,
    firstSequence: timeline.firstSequence,
    unreadIndex: findUnreadIndex(summary?.readSequence ?? Infinity)
  });
  const { viewedSequence, viewabilityProps } = useViewedSequence(listRef, messages);
  useReadReceipts(channel, {
    messages,
    readSequence: summary?.readSequence ?? 0,
    viewedSequence: canMarkRead ? viewedSequence : 0
  });
  const { getTranslationProps, chooseTranslation } = useTranslationTargets(channel);
  // Ids, so that the sheets and the viewer follow an acknowledgement or a deletion.
  const [menuMessageId, setMenuMessageId] = useState<string>();
  const [photoMessageId, setPhotoMessageId] = useState<string>();
  const [sourceMessageId, setSourceMessageId] = useState<string>();

  const findMessage = (id?: string) => (id ? messages.findLast((message) => message.id === id) : undefined);
  const menuMessage = findMessage(menuMessageId);
  const photoMessage = findMessage(photoMessageId);
  const sourceMessage = findMessage(sourceMessageId);
  const sourceTranslation = sourceMessage && getTranslationProps(sourceMessage);
  const closeMenu = () => setMenuMessageId(undefined);

  function renderRow({ item: message, index }: ListRenderItemInfo<ChatMessage>) {
    const isOwn = message.senderId === userId;
    return (
      <MessageRow
        message={message}
        timeZone={timeZone}
        isOwn={isOwn}
        isRead={isOwn && message.sequence !== null && message.sequence <= timeline.recipientReadSequence}
        isFirstUnread={index === separatorIndex}
        isHighlighted={message.sequence === scrolling.highlightedSequence}
        onChooseSource={setSourceMessageId}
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
          initialScrollIndex={separatorIndex >= 0 ? separatorIndex : undefined}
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
          onLayout={scrolling.handleLayout}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          {...viewabilityProps}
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
          onTranslate={(target) => chooseTranslation(menuMessage.id, target && { target })}
          onChooseSource={() => setSourceMessageId(menuMessage.id)}
          onClose={closeMenu}
        />
      )}
      {sourceMessage && sourceTranslation?.translationTarget && (
        <SourceLanguageSheet
          isVisible
          source={sourceTranslation.translationSource}
          target={sourceTranslation.translationTarget}
          onChange={(languages) => chooseTranslation(sourceMessage.id, languages)}
          onClose={() => setSourceMessageId(undefined)}
        />
      )}
      {photoMessage?.photoUrl && (
        <PhotoViewer message={photoMessage} onClose={() => setPhotoMessageId(undefined)} />
      )}
    </Stack>
  );
}
