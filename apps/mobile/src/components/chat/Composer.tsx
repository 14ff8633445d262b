import { MAX_MESSAGE_CODE_POINTS } from "@rueda/shared/limits";
import { countCodePoints } from "@rueda/shared/schemas/chat";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Images from "lucide-react-native/icons/images";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { usePhotoAttachment } from "../../hooks/chat/usePhotoAttachment";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { draftChanged, selectDraft } from "../../store/chat/draftsSlice";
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
  const { pendingPhoto, pickPhoto, uploadFile, removePhoto } = usePhotoAttachment(channel);
  const { openSheet, sheetProps } = useSheet();

  const textLength = countCodePoints(draft.text.trim());
  const isTooLong = textLength > MAX_MESSAGE_CODE_POINTS;
  const isEmpty = textLength === 0 && !draft.photo;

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
      <PhotoAttachment
        pendingPhoto={pendingPhoto}
        photoUrl={draft.photo?.photoUrl}
        onRetry={uploadFile}
        onRemove={removePhoto}
      />
      {isTooLong && (
        <Text variant="caption" color="danger" align="center" role="alert">
          {t("composer.tooLong", {
            length: formatNumber(textLength),
            limit: formatNumber(MAX_MESSAGE_CODE_POINTS)
          })}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon={ImagePlus}
          color="textMuted"
          label={t("photo.add")}
          isDisabled={isOffline}
          onPress={openSheet}
        />
        <Row gap="sm" align="flex-end" flex>
          <ComposerInput channel={channel} draft={draft} />
          <IconButton
            icon={SendHorizontal}
            variant="primary"
            label={t("composer.send")}
            isDisabled={isOffline || isEmpty || isTooLong || pendingPhoto !== null}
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
