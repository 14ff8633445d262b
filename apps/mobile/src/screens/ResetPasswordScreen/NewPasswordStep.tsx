import { MIN_PASSWORD_LENGTH } from "@rueda/shared/limits";
import { resetPasswordRequestSchema } from "@rueda/shared/schemas/accounts";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";

import { useResetPasswordMutation } from "../../api/authApi";
import { PasswordField } from "../../components/forms/PasswordField";
import { TextField } from "../../components/forms/TextField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { useSessionForm } from "../../hooks/accounts/useSessionForm";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";
import { useResetCodeRequest } from "./useResetCodeRequest";

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps) {
  const { t } = useTranslation("auth");
  const { showToast, showError } = useToast();
  const form = useZodForm(resetPasswordRequestSchema, { email, code: "", password: "" });
  const { requestResetCode } = useResetCodeRequest();
  const [resetPassword, { error, reset: clearError }] = useResetPasswordMutation();
  const { submitForm, isSubmitting } = useSessionForm(form, resetPassword);

  async function resendCode() {
    const result = await requestResetCode(email);
    if (result.error) return showError(result.error);
    clearError();
    form.resetField("code");
    showToast(t("reset.codeResent"));
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t("reset.submit")} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t("reset.title")} footer={footer} onBack={onBack}>
      <Banner icon={Mail} title={t("reset.checkInbox")} message={t("reset.codeSent", { email })} />
      <Stack gap="lg">
        <TextField
          control={form.control}
          name="code"
          label={t("fields.code")}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("fields.newPassword")}
          hint={t("fields.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Button variant="ghost" isCompact label={t("reset.resendCode")} onPress={resendCode} />
      </Stack>
    </Screen>
  );
}
