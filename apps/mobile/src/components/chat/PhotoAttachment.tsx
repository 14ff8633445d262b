import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { isPermanentError } from "../../api/client/ApiError";
import { useDraftPhotoUpload } from "../../hooks/chat/useDraftPhotoUpload";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import type { Draft } from "../../store/chat/draftsSlice";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { MessagePhoto } from "./MessagePhoto";

const PREVIEW_SIZE = sizes.primaryButton;

export function PhotoAttachment({ draft, onRemove }: { draft: Draft; onRemove: () => void }) {
  const { t } = useTranslation(["chat", "common"]);
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const { isOffline } = useNetworkStatus();
  const { file, error, uploadFile } = useDraftPhotoUpload(draft);

  function getStatus() {
    if (draft.photo) return "ready";
    if (file === null) return "missing";
    if (isOffline && !isPermanentError(error)) return "waiting";
    return error ? "failed" : "uploading";
  }
  const status = getStatus();
  const statusText = status === "failed" ? getErrorMessage(error) : t(`photo.${status}`);
  useAnnouncement(statusText);

  return (
    <Row gap="sm" style={styles.attachment}>
      {draft.photo && !draft.photoKey ? (
        <MessagePhoto photoUrl={draft.photo.photoUrl} width={PREVIEW_SIZE} />
      ) : (
        <Image source={file?.uri} style={styles.preview} />
      )}
      {status === "uploading" && <ActivityIndicator color={colors.textMuted} />}
      <Text
        variant="caption"
        color={status === "failed" || status === "missing" ? "danger" : "textMuted"}
        flex
      >
        {statusText}
      </Text>
      {status === "failed" && !isPermanentError(error) && (
        <IconButton icon={RotateCw} label={t("common:actions.retry")} onPress={uploadFile} />
      )}
      <IconButton icon={X} color="textMuted" label={t("photo.remove")} onPress={onRemove} />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  attachment: { paddingLeft: spacing.xs },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.sm }
}));
