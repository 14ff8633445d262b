import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EventCover } from "../../components/events/EventCover";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { usePhotoUpload } from "../../hooks/photos/usePhotoUpload";
import { useToast } from "../../hooks/useToast";
import type { EventFieldsProps } from "./EventFieldsProps";

export function CoverPhotoField({ control }: EventFieldsProps) {
  const { t } = useTranslation("manage");
  const { showError } = useToast();
  const { pickAndUploadPhoto } = usePhotoUpload();
  const { value: coverPhotoUrl, onChange } = useController({ control, name: "coverPhotoUrl" }).field;
  const [city, startDate] = useWatch({ control, name: ["city", "startDate"] });

  async function replacePhoto() {
    const photo = await pickAndUploadPhoto();
    if (photo) onChange(photo.photoUrl);
  }

  return (
    <Stack gap="sm">
      {coverPhotoUrl ? (
        <EventCover event={{ city, startDate, coverPhotoUrl }} variant="hero" requiresAuthorization />
      ) : null}
      <Row gap="sm">
        <Button
          label={t(coverPhotoUrl ? "eventForm.changeCover" : "eventForm.addCover")}
          icon={ImagePlus}
          variant="secondary"
          flex
          onPress={() => replacePhoto().catch(showError)}
        />
        {coverPhotoUrl ? (
          <IconButton
            icon={Trash}
            color="danger"
            label={t("eventForm.removeCover")}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Stack>
  );
}
