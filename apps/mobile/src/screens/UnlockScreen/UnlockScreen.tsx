import { loginRequestSchema } from "@rueda/shared/schemas/accounts";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useTranslation } from "react-i18next";

import { useSignInMutation } from "../../api/authApi";
import { ForgotPasswordButton } from "../../components/accounts/ForgotPasswordButton";
import { SignOutSheet } from "../../components/accounts/SignOutSheet";
import { PasswordField } from "../../components/forms/PasswordField";
import { Banner } from "../../components/ui/Banner";
import { BrandMark } from "../../components/ui/BrandMark";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useSessionForm } from "../../hooks/accounts/useSessionForm";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { createStyles } from "../../theme/createStyles";
import { QrShortcuts } from "./QrShortcuts";
import { useBiometricUnlock } from "./useBiometricUnlock";

export function UnlockScreen() {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const { name, email } = useCurrentUser();
  const { isOffline } = useNetworkStatus();
  const signOutSheet = useSheet();
  const { isPasswordRequired, canPrompt, isPrompting, showPrompt, requirePassword } = useBiometricUnlock();
  const form = useZodForm(loginRequestSchema, { email, password: "" });
  const [signIn, { error }] = useSignInMutation();
  const { submitForm, isSubmitting } = useSessionForm(form, signIn);

  const footer = isPasswordRequired ? (
    <>
      <ErrorBanner error={error} />
      <Button label={t("signIn.submit")} isLoading={isSubmitting} onPress={submitForm} />
      {canPrompt && (
        <Button
          variant="ghost"
          isCompact
          icon={ScanFace}
          label={t("unlock.useBiometrics")}
          isLoading={isPrompting}
          onPress={showPrompt}
        />
      )}
    </>
  ) : (
    <>
      <Button icon={ScanFace} label={t("unlock.submit")} isLoading={isPrompting} onPress={showPrompt} />
      <Button variant="secondary" label={t("unlock.usePassword")} onPress={requirePassword} />
    </>
  );

  return (
    <Screen variant="plain" footer={footer}>
      <Stack gap="xl" justify="center" style={styles.content}>
        <Stack align="center">
          <BrandMark size={88} />
        </Stack>
        <Stack gap="xs" align="center">
          <Text variant="title" role="heading" align="center">
            {t("unlock.title")}
          </Text>
          <Text color="textMuted" align="center">
            {name}
          </Text>
          <Button
            variant="ghost"
            isCompact
            label={t("unlock.switchAccount")}
            onPress={signOutSheet.openSheet}
          />
        </Stack>
        {isPasswordRequired && (
          <Stack>
            {isOffline && <Banner message={t("unlock.passwordOffline")} />}
            <PasswordField
              control={form.control}
              name="password"
              label={t("fields.password")}
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <ForgotPasswordButton getEmail={() => email} />
          </Stack>
        )}
        <QrShortcuts />
      </Stack>
      <SignOutSheet {...signOutSheet.sheetProps} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ content: { flexGrow: 1 } }));
