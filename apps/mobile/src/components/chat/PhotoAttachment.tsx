import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { isPermanentError } from "../../api/client/ApiError";
import type { PickedFile } from "../../device/types/files";
import type { PendingPhoto } from "../../hooks/chat/usePhotoAttachment";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { MessagePhoto } from "./MessagePhoto";

const PREVIEW_SIZE = sizes.primaryButton;

interface PhotoAttachmentProps {
  pendingPhoto: PendingPhoto | null;
  /** Set once the upload has succeeded. */
  photoUrl: string | undefined;
  onRetry: (file: PickedFile) => unknown;
  onRemove: () => void;
}

export function PhotoAttachment({ pendingPhoto, photoUrl, onRetry, onRemove }: PhotoAttachmentProps) {
  const { t } = useTranslation(["chat", "common"]);
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  if (!pendingPhoto && !photoUrl) return null;

  const error = pendingPhoto?.error;
  const isUploading = pendingPhoto !== null && !error;
  const canRetry = pendingPhoto !== null && !isUploading && !isPermanentError(error);

  return (
    <Row gap="sm" style={styles.attachment}>
      {photoUrl ? (
        <MessagePhoto photoUrl={photoUrl} width={PREVIEW_SIZE} />
      ) : (
        <Image source={pendingPhoto?.file.uri} style={styles.preview} />
      )}
      {isUploading && <ActivityIndicator color={colors.textMuted} />}
      <Text variant="caption" color={error ? "danger" : "textMuted"} aria-live="polite" flex>
        {error ? getErrorMessage(error) : t(isUploading ? "photo.uploading" : "photo.ready")}
      </Text>
      {canRetry && (
        <IconButton
          icon={RotateCw}
          label={t("common:actions.retry")}
          onPress={() => onRetry(pendingPhoto.file)}
        />
      )}
      <IconButton icon={X} color="textMuted" label={t("photo.remove")} onPress={onRemove} />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  attachment: { paddingLeft: spacing.xs },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.sm }
}));
