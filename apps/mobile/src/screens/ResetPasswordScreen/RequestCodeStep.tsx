import { resetCodeRequestSchema } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { emailInputProps } from "../../components/accounts/inputProps";
import { TextField } from "../../components/forms/TextField";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useResetCodeRequest } from "./useResetCodeRequest";

interface RequestCodeStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function RequestCodeStep({ initialEmail, onCodeSent }: RequestCodeStepProps) {
  const { t } = useTranslation("auth");
  const form = useZodForm(resetCodeRequestSchema, { email: initialEmail });
  const { requestResetCode, error } = useResetCodeRequest();

  const { runAction: submitForm, isPending } = usePendingAction(
    form.handleSubmit(async ({ email }) => {
      const result = await requestResetCode(email);
      if (!result.error) onCodeSent(email);
    })
  );

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t("reset.sendCode")} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t("reset.title")} footer={footer}>
      <Text color="textMuted">{t("reset.introduction")}</Text>
      <TextField
        control={form.control}
        name="email"
        label={t("fields.email")}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...emailInputProps}
      />
    </Screen>
  );
}
