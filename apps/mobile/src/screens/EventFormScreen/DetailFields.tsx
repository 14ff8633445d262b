import { useTranslation } from "react-i18next";

import { phoneInputProps } from "../../components/accounts/inputProps";
import { TextField } from "../../components/forms/TextField";
import { Stack } from "../../components/ui/Stack";
import { CoverPhotoField } from "./CoverPhotoField";
import type { EventFieldsProps } from "./EventFieldsProps";

export function DetailFields({ control }: EventFieldsProps) {
  const { t } = useTranslation(["manage", "events"]);

  return (
    <Stack gap="lg">
      <CoverPhotoField control={control} />
      <TextField control={control} name="name" label={t("eventForm.name")} autoCapitalize="words" />
      <TextField control={control} name="city" label={t("eventForm.city")} autoCapitalize="words" />
      <TextField
        control={control}
        name="venueAddress"
        label={t("events:eventForm.venueAddress")}
        hint={t("events:eventForm.venueAddressHint")}
        isOptional
      />
      <TextField
        control={control}
        name="description"
        label={t("eventForm.description")}
        hint={t("eventForm.descriptionHint")}
        multiline
      />
      <TextField
        control={control}
        name="whatsappNumber"
        label={t("eventForm.whatsappNumber")}
        hint={t("eventForm.whatsappHint")}
        {...phoneInputProps}
      />
    </Stack>
  );
}
