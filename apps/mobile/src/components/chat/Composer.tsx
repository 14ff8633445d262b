import { MAX_MESSAGE_CODE_POINTS } from "@rueda/shared/limits";
import { countCodePoints } from "@rueda/shared/schemas/chat";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Images from "lucide-react-native/icons/images";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useDraftPhotoPicker } from "../../hooks/chat/useDraftPhotoPicker";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { draftChanged, isDraftComplete, selectDraft } from "../../store/chat/draftsSlice";
import { selectIsOutboxFull } from "../../store/chat/outboxSlice";
import { submitDraft } from "../../store/chat/submitDraft";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { ActionSheet } from "../sheets/ActionSheet";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ComposerInput } from "./ComposerInput";
import { PhotoAttachment } from "./PhotoAttachment";
import { QuoteBlock } from "./QuoteBlock";

export function Composer({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { isOffline } = useNetworkStatus();
  const draft = useAppSelector((state) => selectDraft(state, channel));
  const isOutboxFull = useAppSelector(selectIsOutboxFull);
  const { isPicking, pickPhoto } = useDraftPhotoPicker(channel);
  const { openSheet, sheetProps } = useSheet();

  const textLength = countCodePoints(draft.text.trim());
  const lengthError =
    textLength > MAX_MESSAGE_CODE_POINTS
      ? t("composer.tooLong", {
          length: formatNumber(textLength),
          limit: formatNumber(MAX_MESSAGE_CODE_POINTS)
        })
      : undefined;
  useAnnouncement(lengthError);
  const canSend = isDraftComplete(draft) && !lengthError && !isPicking && !isOffline && !isOutboxFull;

  return (
    <Stack gap="sm" padding="sm" style={styles.composer}>
      {draft.replyTo && (
        <Row gap="sm" style={styles.reply}>
          <Stack flex>
            <QuoteBlock quote={draft.replyTo} />
          </Stack>
          <IconButton
            icon={X}
            color="textMuted"
            label={t("composer.cancelReply")}
            onPress={() => dispatch(draftChanged({ channel, replyTo: null }))}
          />
        </Row>
      )}
      {(draft.photoKey || draft.photo) && (
        <PhotoAttachment
          key={draft.photoKey}
          draft={draft}
          onRemove={() => dispatch(draftChanged({ channel, photoKey: undefined, photo: null }))}
        />
      )}
      {isOutboxFull && (
        <Text variant="caption" color="textMuted" align="center">
          {t("composer.outboxFull")}
        </Text>
      )}
      {lengthError && (
        <Text variant="caption" color="danger" align="center">
          {lengthError}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon={ImagePlus}
          color="textMuted"
          label={t("photo.add")}
          isDisabled={isPicking}
          onPress={openSheet}
        />
        <Row gap="sm" align="flex-end" flex>
          <ComposerInput channel={channel} draft={draft} />
          <IconButton
            icon={SendHorizontal}
            variant="primary"
            label={t("composer.send")}
            isDisabled={!canSend}
            onPress={() => dispatch(submitDraft(channel, user))}
          />
        </Row>
      </Row>
      <ActionSheet
        title={t("photo.add")}
        actions={[
          { label: t("photo.camera"), icon: Camera, onPress: () => pickPhoto("camera") },
          { label: t("photo.library"), icon: Images, onPress: () => pickPhoto("library") }
        ]}
        {...sheetProps}
      />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  reply: { paddingLeft: spacing.xs }
}));
