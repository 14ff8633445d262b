import { MIN_PASSWORD_LENGTH } from "@rueda/shared/limits";
import { changePasswordRequestSchema, type ChangePasswordRequest } from "@rueda/shared/schemas/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChangePasswordMutation } from "../../api/accountsApi";
import { isApiError } from "../../api/client/ApiError";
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
  // The new password of a request that got no response. It may be the current one by now.
  const [unconfirmedPassword, setUnconfirmedPassword] = useState<string>();

  async function savePassword(request: ChangePasswordRequest) {
    let { error } = await changePassword(request);
    if (unconfirmedPassword && isApiError(error) && error.code === "PASSWORD_INCORRECT") {
      ({ error } = await changePassword({ ...request, password: unconfirmedPassword }));
    }
    if (isApiError(error) && error.status === undefined) setUnconfirmedPassword(request.newPassword);
    if (error) throw error;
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
