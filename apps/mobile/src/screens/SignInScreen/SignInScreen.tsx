import { loginRequestSchema } from "@rueda/shared/schemas/accounts";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useSignInMutation } from "../../api/authApi";
import { ForgotPasswordButton } from "../../components/accounts/ForgotPasswordButton";
import { createNextKeyProps, emailInputProps } from "../../components/accounts/inputProps";
import { PendingClaimBanner } from "../../components/bookingLinks/PendingClaimBanner";
import { PasswordField } from "../../components/forms/PasswordField";
import { TextField } from "../../components/forms/TextField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Row } from "../../components/ui/Row";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { useSessionForm } from "../../hooks/accounts/useSessionForm";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectIsSessionExpired } from "../../store/accounts/authSlice";
import { BrandHeader } from "./BrandHeader";
import { LanguageButton } from "./LanguageButton";

export function SignInScreen() {
  const { t } = useTranslation(["auth", "events"]);
  const router = useRouter();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const form = useZodForm(loginRequestSchema, { email: "", password: "" });
  const [signIn, { error }] = useSignInMutation();
  const { submitForm, isSubmitting } = useSessionForm(form, signIn);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t("signIn.submit")} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="ghost"
        isCompact
        label={t("signIn.createAccount")}
        onPress={() => router.navigate("/sign-up")}
      />
    </>
  );

  return (
    <Screen variant="plain" footer={footer}>
      <Stack gap="xs">
        <Row gap="none" justify="space-between" wrap>
          <Button
            variant="ghost"
            isCompact
            label={t("events:browse.open")}
            onPress={() => router.navigate("/browse")}
          />
          <LanguageButton />
        </Row>
        <BrandHeader />
      </Stack>
      <PendingClaimBanner />
      {isSessionExpired && <Banner message={t("signIn.sessionExpired")} />}
      <Stack gap="lg">
        <TextField
          control={form.control}
          name="email"
          label={t("fields.email")}
          {...emailInputProps}
          {...createNextKeyProps(() => form.setFocus("password"))}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("fields.password")}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ForgotPasswordButton getEmail={() => form.getValues("email")} />
      </Stack>
    </Screen>
  );
}
