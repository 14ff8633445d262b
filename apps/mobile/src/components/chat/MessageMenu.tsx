import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { Message } from "@rueda/shared/schemas/chat";
import type { Language } from "@rueda/shared/schemas/fields";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Languages from "lucide-react-native/icons/languages";
import Reply from "lucide-react-native/icons/reply";
import Trash from "lucide-react-native/icons/trash";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { useIsTranslationAvailable } from "../../api/translationsApi";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useSetMuted } from "../../hooks/chat/useSetMuted";
import { useAppDispatch } from "../../hooks/useAppStore";
import { draftChanged } from "../../store/chat/draftsSlice";
import { BlockUserSheet } from "../attendees/BlockUserSheet";
import { BottomSheet } from "../sheets/BottomSheet";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { DeleteMessageSheet } from "./DeleteMessageSheet";
import { LanguageSheet } from "./LanguageSheet";
import { ReportSheet } from "./ReportSheet";

interface MessageMenuProps {
  message: Message;
  translationTarget: Language | null;
  onTranslate: (target: Language | null) => void;
  onChooseSource: () => void;
  onClose: () => void;
}

function MenuRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow hasChevron={false} {...props} />;
}

/** Shows a message's actions, then replaces them with the sheet of the chosen action. */
export function MessageMenu({
  message,
  translationTarget,
  onTranslate,
  onChooseSource,
  onClose
}: MessageMenuProps) {
  const { channel, text } = message;
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isTranslationAvailable = useIsTranslationAvailable();
  const setMuted = useSetMuted(parseChannel(channel).eventId);
  const [step, setStep] = useState<"actions" | "translate" | "report" | "block" | "delete">("actions");

  const sender = { id: message.senderId, name: message.senderName };
  const isOwn = sender.id === user.id;
  const isStaff = user.role === "staff";
  const canModerate = isEventChannel(channel) && !isOwn && !message.isFromStaff;

  const closeAfter = (action: () => unknown) => () => {
    onClose();
    action();
  };

  if (step === "delete")
    return <DeleteMessageSheet message={message} canMute={isStaff && canModerate} onClose={onClose} />;
  if (message.deletedAt) return null;
  if (step === "translate")
    return <LanguageSheet isVisible value={translationTarget} onChange={onTranslate} onClose={onClose} />;
  if (step === "report") return <ReportSheet messageId={message.id} onClose={onClose} />;
  if (step === "block") return <BlockUserSheet isVisible user={sender} onClose={onClose} />;

  return (
    <BottomSheet isVisible title={isOwn ? t("menu.ownTitle") : sender.name} onClose={onClose}>
      {text && (
        <Text color="textMuted" numberOfLines={4} selectable>
          {text}
        </Text>
      )}
      <ListGroup>
        <MenuRow
          icon={Reply}
          title={t("menu.reply")}
          onPress={closeAfter(() => dispatch(draftChanged({ channel, replyTo: message })))}
        />
        {text && isTranslationAvailable && (
          <MenuRow icon={Languages} title={t("translation.action")} onPress={() => setStep("translate")} />
        )}
        {text && translationTarget && (
          <MenuRow
            icon={ArrowRightLeft}
            title={t("translation.chooseSource")}
            onPress={closeAfter(onChooseSource)}
          />
        )}
        {text && translationTarget && (
          <MenuRow
            icon={EyeOff}
            tone="neutral"
            title={t("translation.hide")}
            onPress={closeAfter(() => onTranslate(null))}
          />
        )}
        {canModerate && !isStaff && (
          <MenuRow icon={Flag} tone="neutral" title={t("report.action")} onPress={() => setStep("report")} />
        )}
        {canModerate && !isStaff && (
          <MenuRow icon={Ban} tone="danger" title={t("menu.block")} onPress={() => setStep("block")} />
        )}
        {canModerate && isStaff && (
          <MenuRow
            icon={VolumeX}
            tone="neutral"
            title={t("mute.action", sender)}
            onPress={closeAfter(() => setMuted(sender, true))}
          />
        )}
        {(isOwn || isStaff) && (
          <MenuRow icon={Trash} tone="danger" title={t("delete.action")} onPress={() => setStep("delete")} />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
