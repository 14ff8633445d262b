import { skipToken } from "@reduxjs/toolkit/query/react";
import type { Language } from "@rueda/shared/schemas/fields";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import Languages from "lucide-react-native/icons/languages";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTranslateMessageQuery } from "../../api/translationsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { isSending, type ChatMessage } from "../../store/chat/outboxSlice";
import { createStyles } from "../../theme/createStyles";
import { radii, spacing } from "../../theme/tokens";
import { Touchable } from "../ui/Touchable";
import { BubbleAction } from "./BubbleAction";
import { MessagePhoto, PHOTO_WIDTH } from "./MessagePhoto";
import { MessageStatus, useStatusWidth } from "./MessageStatus";
import { MessageText } from "./MessageText";
import { MessageTranslation } from "./MessageTranslation";
import { QuoteBlock } from "./QuoteBlock";
import { SenderName } from "./SenderName";

export interface MessageBubbleProps {
  message: ChatMessage;
  timeZone: string;
  isOwn: boolean;
  isRead: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  isHighlighted: boolean;
  translationTarget: Language | null;
  translationSource: Language | undefined;
  isTranslationAutomatic: boolean;
  onChooseSource: (messageId: string) => void;
  onOpenMenu: (messageId: string) => void;
  onOpenPhoto: (messageId: string) => void;
  onOpenQuote: (sequence: number) => void;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { message, isOwn, translationTarget: target, onOpenMenu, onOpenPhoto, onOpenQuote } = props;
  const { id, replyTo, photoUrl } = message;
  const { t } = useTranslation("chat");
  const { haptics } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const statusWidth = useStatusWidth(message, isOwn);

  const translationRequest =
    target && message.text
      ? { messageId: id, target, source: props.translationSource, isAutomatic: props.isTranslationAutomatic }
      : null;
  const translation = useTranslateMessageQuery(translationRequest ?? skipToken);
  const isTranslated = translation.currentData !== undefined && translation.currentData.source !== target;
  // An automatic translation takes no space until it turns out to be needed.
  const hasTranslation =
    translationRequest && (props.isTranslationAutomatic ? isTranslated : !translation.isError);
  const hasSenderName =
    props.isGroupStart && !isOwn && message.senderId !== parseChannel(message.channel).attendeeId;

  const deliveryError =
    message.sequence === null && message.error
      ? `${t("status.failed")}. ${getErrorMessage(message.error)}`
      : undefined;
  useAnnouncement(deliveryError);

  function openMenu() {
    if (!isSending(message)) onOpenMenu(id);
  }

  function handleLongPress() {
    haptics.playFeedback("selection");
    openMenu();
  }

  return (
    <>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.incoming,
          !props.isGroupEnd && (isOwn ? styles.ownContinued : styles.incomingContinued),
          photoUrl !== null && styles.withPhoto,
          props.isHighlighted && styles.highlighted
        ]}
      >
        {hasSenderName && (
          <View style={styles.sender}>
            <SenderName name={message.senderName} isStaff={message.isFromStaff} />
          </View>
        )}
        {replyTo && (
          <Touchable
            accessibilityHint={t("showOriginal")}
            onPress={() => onOpenQuote(replyTo.sequence)}
            onLongPress={handleLongPress}
            style={styles.attachment}
          >
            <QuoteBlock quote={replyTo} />
          </Touchable>
        )}
        {photoUrl && (
          <Touchable
            aria-label={t("photo.open")}
            onPress={() => onOpenPhoto(id)}
            onLongPress={handleLongPress}
            style={styles.attachment}
          >
            <MessagePhoto photoUrl={photoUrl} aspectRatio={message.photoAspectRatio} />
          </Touchable>
        )}
        <Touchable
          accessibilityHint={t("menu.hint")}
          aria-selected={props.isHighlighted}
          onPress={openMenu}
          onLongPress={handleLongPress}
          hitSlop={spacing.xs}
          style={[styles.body, hasSenderName && !replyTo && !photoUrl && styles.bodyBelowName]}
        >
          <MessageText message={message} trailingWidth={hasTranslation ? 0 : statusWidth} />
          {hasTranslation && (
            <MessageTranslation
              target={translationRequest.target}
              translation={translation.currentData}
              trailingWidth={statusWidth}
            />
          )}
          <View style={photoUrl && !message.text ? styles.status : styles.overlaidStatus}>
            <MessageStatus message={message} timeZone={props.timeZone} isOwn={isOwn} isRead={props.isRead} />
          </View>
        </Touchable>
      </View>
      {hasTranslation && translation.currentData && !isTranslated && (
        <BubbleAction
          icon={Languages}
          color="accentText"
          label={t("translation.chooseSource")}
          onPress={() => props.onChooseSource(id)}
        />
      )}
      {translation.isError && (
        <BubbleAction
          icon={RotateCw}
          color="danger"
          label={t("translation.failed")}
          onPress={translation.refetch}
        />
      )}
      {deliveryError && (
        <BubbleAction icon={RotateCw} color="danger" label={deliveryError} onPress={openMenu} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: "100%", borderRadius: radii.md, borderWidth: 1 },
  own: { borderTopRightRadius: spacing.xs, borderColor: colors.ownBubble, backgroundColor: colors.ownBubble },
  incoming: { borderTopLeftRadius: spacing.xs, borderColor: colors.border, backgroundColor: colors.surface },
  ownContinued: { borderBottomRightRadius: spacing.xs },
  incomingContinued: { borderBottomLeftRadius: spacing.xs },
  withPhoto: { width: PHOTO_WIDTH },
  highlighted: { outlineWidth: 2, outlineStyle: "solid", outlineColor: colors.accentText },
  sender: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  attachment: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  status: { alignSelf: "flex-end" },
  overlaidStatus: { position: "absolute", right: spacing.md, bottom: 6 },
  bodyBelowName: { paddingTop: 2 }
}));
