import { formatIban } from "@rueda/shared/rules/bankDetails";
import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { OrganiserSettings } from "@rueda/shared/schemas/organiser";
import { mapKeys } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { isApiError } from "../../api/client/ApiError";
import { useUpdateOrganiserSettingsMutation } from "../../api/organiserApi";
import { FormErrorBanner } from "../../components/forms/FormErrorBanner";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useToast } from "../../hooks/useToast";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { useFormatters } from "../../i18n/useFormatters";
import { settingsFormSchema } from "./settingsFormSchema";

/** The field beside which a server error is shown. */
function findErrorField(error: unknown) {
  const code = isApiError(error) && error.code;
  if (code === "IBAN_INVALID") return "iban";
  return code === "ACCOUNT_HOLDER_REQUIRED" ? "accountHolder" : undefined;
}

export function SettingsForm({ settings }: { settings: OrganiserSettings }) {
  const { t } = useTranslation(["payments", "common"]);
  const { formatNumber } = useFormatters();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateSettings, { error }] = useUpdateOrganiserSettingsMutation();

  const labels = {
    accountHolder: t("transfer.accountHolder"),
    iban: t("transfer.iban"),
    bizumPhone: t("transfer.bizumPhone"),
    address: t("organiser.address"),
    vatPercent: t("organiser.vatPercent")
  };
  const serverValues = {
    accountHolder: settings.accountHolder ?? "",
    iban: formatIban(settings.iban ?? ""),
    bizumPhone: formatPhoneNumber(settings.bizumPhone ?? ""),
    address: settings.address ?? "",
    vatPercent: settings.vatPercent === null ? "" : formatNumber(settings.vatPercent)
  };
  const { form, saveChanges, concurrentChanges } = useVersionedForm(settingsFormSchema, serverValues, {
    version: settings.version,
    displayValues: mapKeys(serverValues, (_value, name) => labels[name])
  });
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const getFieldProps = (name: keyof typeof labels) => ({ control: form.control, name, label: labels[name] });

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await saveChanges(values, (changes) => updateSettings(changes).unwrap());
    } catch (saveError) {
      const fieldName = findErrorField(saveError);
      if (fieldName) form.setError(fieldName, { message: getErrorMessage(saveError) }, { shouldFocus: true });
      return;
    }
    showToast(t("common:saved"));
    disableGuard();
    router.dismissTo("/manage");
  });

  return (
    <Screen
      title={t("organiser.title")}
      footer={
        <>
          {!findErrorField(error) && <FormErrorBanner error={error} concurrentChanges={concurrentChanges} />}
          <Button label={t("common:actions.save")} onPress={submitForm} />
        </>
      }
    >
      <Section title={t("methods.bank_transfer")} description={t("organiser.transferHint")}>
        <TextField
          {...getFieldProps("accountHolder")}
          hint={t("organiser.accountHolderHint")}
          autoCapitalize="words"
        />
        <TextField {...getFieldProps("iban")} autoCapitalize="characters" autoCorrect={false} />
      </Section>
      <Section title={t("methods.bizum")} description={t("organiser.bizumHint")}>
        <TextField {...getFieldProps("bizumPhone")} keyboardType="phone-pad" autoComplete="tel" />
      </Section>
      <Section title={t("receipts.title")} description={t("organiser.receiptsHint")}>
        <TextField {...getFieldProps("address")} isOptional multiline />
        <TextField {...getFieldProps("vatPercent")} isOptional keyboardType="decimal-pad" />
      </Section>
      {discardSheet}
    </Screen>
  );
}
