import { MIN_PASSWORD_LENGTH } from "@rueda/shared/limits";
import { changePasswordRequestSchema, type ChangePasswordRequest } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { useChangePasswordMutation } from "../../api/accountsApi";
import { createNextKeyProps } from "../../components/accounts/inputProps";
import { FormSheet } from "../../components/forms/FormSheet";
import { PasswordField } from "../../components/forms/PasswordField";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const { showToast } = useToast();
  const form = useZodForm(changePasswordRequestSchema, { password: "", newPassword: "" });
  const [changePassword] = useChangePasswordMutation();

  async function savePassword(request: ChangePasswordRequest) {
    await changePassword(request).unwrap();
    showToast(t("password.done"));
  }

  return (
    <FormSheet
      form={form}
      title={t("password.title")}
      subtitle={t("password.hint")}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
        {...createNextKeyProps(() => form.setFocus("newPassword"))}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t("auth:fields.newPassword")}
        hint={t("auth:fields.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
