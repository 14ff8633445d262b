import { changeEmailRequestSchema, type ChangeEmailRequest } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { useChangeEmailMutation } from "../../api/accountsApi";
import { createNextKeyProps, emailInputProps } from "../../components/accounts/inputProps";
import { FormSheet } from "../../components/forms/FormSheet";
import { PasswordField } from "../../components/forms/PasswordField";
import { TextField } from "../../components/forms/TextField";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";

export function EmailSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const { showToast } = useToast();
  const form = useZodForm(changeEmailRequestSchema, { email: useCurrentUser().email, password: "" });
  const [changeEmail] = useChangeEmailMutation();

  async function saveEmail(request: ChangeEmailRequest) {
    await changeEmail(request).unwrap();
    showToast(t("email.done"));
  }

  return (
    <FormSheet form={form} title={t("email.title")} onSubmit={saveEmail} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label={t("auth:fields.email")}
        hint={t("email.hint")}
        {...emailInputProps}
        {...createNextKeyProps(() => form.setFocus("password"))}
      />
      <PasswordField control={form.control} name="password" label={t("auth:fields.password")} />
    </FormSheet>
  );
}
