import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import { updateProfileRequestSchema } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { nameInputProps, phoneInputProps } from "../../components/accounts/inputProps";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";

const detailsSchema = updateProfileRequestSchema.pick({ name: true, phone: true, city: true });

export function DetailsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const { name, phone, city } = useCurrentUser();
  const storedValues = { name, phone: formatPhoneNumber(phone), city: city ?? "" };
  // Only its user edits a profile, so it has no version.
  const { form, saveChanges } = useVersionedForm(detailsSchema, storedValues, undefined);
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <FormSheet
      form={form}
      title={t("details.title")}
      onSubmit={(values) => saveChanges(values, (changes) => updateProfile(changes).unwrap())}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t("auth:fields.name")} {...nameInputProps} />
      <TextField
        control={form.control}
        name="phone"
        label={t("auth:fields.phone")}
        hint={t("auth:fields.phoneHint")}
        {...phoneInputProps}
      />
      <TextField
        control={form.control}
        name="city"
        label={t("details.city")}
        isOptional
        autoCapitalize="words"
        textContentType="addressCity"
      />
    </FormSheet>
  );
}
