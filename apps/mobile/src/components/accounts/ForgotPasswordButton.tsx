import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { Button } from "../ui/Button";

/** Hidden when the server cannot send e-mail. `getEmail` supplies the reset form's initial address. */
export function ForgotPasswordButton({ getEmail }: { getEmail: () => string }) {
  const { t } = useTranslation("auth");
  const router = useRouter();
  const { data: config } = useGetConfigQuery();

  if (config?.features.email === false) return null;

  return (
    <Button
      isCompact
      variant="ghost"
      label={t("signIn.forgotPassword")}
      onPress={() => router.navigate({ pathname: "/reset-password", params: { email: getEmail() } })}
    />
  );
}
