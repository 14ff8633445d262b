import { MIN_PASSWORD_LENGTH } from "@rueda/shared/limits";
import { registerRequestSchema } from "@rueda/shared/schemas/accounts";
import { languageSchema } from "@rueda/shared/schemas/fields";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useSignUpMutation } from "../../api/authApi";
import {
  createNextKeyProps,
  emailInputProps,
  nameInputProps,
  phoneInputProps
} from "../../components/accounts/inputProps";
import { LegalLinks } from "../../components/accounts/LegalLinks";
import { CheckboxField } from "../../components/forms/CheckboxField";
import { PasswordField } from "../../components/forms/PasswordField";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { useSessionForm } from "../../hooks/accounts/useSessionForm";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPendingPath } from "../../store/navigation/pendingPathSlice";

export function SignUpScreen() {
  const { t, i18n } = useTranslation(["auth", "events"]);
  const router = useRouter();
  const hasPendingPath = useAppSelector(selectPendingPath) !== null;
  const language = languageSchema.parse(i18n.language);
  const form = useZodForm(registerRequestSchema, {
    name: "",
    phone: "",
    email: "",
    password: "",
    termsAccepted: undefined,
    language
  });
  const { control } = form;
  const [signUp, { error }] = useSignUpMutation();
  const { submitForm, isSubmitting } = useSessionForm(form, signUp);
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !isSubmitting);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t("signUp.submit")} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t("signUp.title")} footer={footer}>
      {hasPendingPath && (
        <Banner
          message={t("events:browse.signUpHint")}
          action={{ label: t("events:browse.hasAccount"), onPress: () => router.dismissTo("/sign-in") }}
        />
      )}
      <Stack gap="lg">
        <TextField
          control={control}
          name="name"
          label={t("fields.name")}
          hint={t("fields.nameHint")}
          {...nameInputProps}
          {...createNextKeyProps(() => form.setFocus("phone"))}
        />
        <TextField
          control={control}
          name="phone"
          label={t("fields.phone")}
          hint={t("fields.phoneHint")}
          {...phoneInputProps}
          {...createNextKeyProps(() => form.setFocus("email"))}
        />
        <TextField
          control={control}
          name="email"
          label={t("fields.email")}
          {...emailInputProps}
          {...createNextKeyProps(() => form.setFocus("password"))}
        />
        <PasswordField
          control={control}
          name="password"
          label={t("fields.password")}
          hint={t("fields.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
        />
        <CheckboxField control={control} name="termsAccepted" label={t("signUp.acceptTerms")} />
        <LegalLinks />
      </Stack>
      {discardSheet}
    </Screen>
  );
}
