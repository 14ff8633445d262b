import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { ActionSheet } from "../../components/sheets/ActionSheet";
import { Avatar } from "../../components/ui/Avatar";
import { Icon } from "../../components/ui/Icon";
import { Stack } from "../../components/ui/Stack";
import { Touchable } from "../../components/ui/Touchable";
import type { PhotoSource } from "../../device/types/files";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { usePhotoUpload } from "../../hooks/photos/usePhotoUpload";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { createStyles } from "../../theme/createStyles";
import { brandColors, radii } from "../../theme/tokens";

export function ProfilePhoto() {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const { name, photoUrl } = useCurrentUser();
  const { showError } = useToast();
  const { openSheet, sheetProps } = useSheet();
  const { pickAndUploadPhoto, isUploading } = usePhotoUpload();
  const [updateProfile, { isLoading: isSaving }] = useUpdateProfileMutation();
  const isBusy = isUploading || isSaving;

  async function replacePhoto(source: PhotoSource) {
    const photo = await pickAndUploadPhoto(source);
    if (photo) await updateProfile({ photoUrl: photo.photoUrl }).unwrap();
  }

  const removePhoto = () => updateProfile({ photoUrl: null }).unwrap();

  return (
    <>
      <Touchable aria-label={t("photo.change")} aria-busy={isBusy} disabled={isBusy} onPress={openSheet}>
        <Avatar name={name} photoUrl={photoUrl} size={80} />
        <Stack align="center" justify="center" style={styles.badge}>
          {isBusy ? (
            <ActivityIndicator color={brandColors.aubergine} />
          ) : (
            <Icon icon={Camera} color="onAccent" size={16} />
          )}
        </Stack>
      </Touchable>
      <ActionSheet
        title={t("photo.title")}
        actions={[
          {
            icon: ImageIcon,
            label: t("photo.choose"),
            onPress: () => replacePhoto("library").catch(showError)
          },
          { icon: Camera, label: t("photo.take"), onPress: () => replacePhoto("camera").catch(showError) },
          photoUrl !== null && {
            icon: Trash,
            label: t("photo.remove"),
            isDestructive: true,
            onPress: () => removePhoto().catch(showError)
          }
        ]}
        {...sheetProps}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent
  }
}));
