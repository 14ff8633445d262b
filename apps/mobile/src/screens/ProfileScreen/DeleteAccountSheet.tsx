import { deleteAccountRequestSchema } from "@rueda/shared/schemas/accounts";
import { REPORT_COPY_RETENTION_DAYS } from "@rueda/shared/schemas/moderation";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../components/forms/FormSheet";
import { PasswordField } from "../../components/forms/PasswordField";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";
import { deleteAccount } from "../../store/accounts/sessionThunks";
import { CompanionDeletionWarning } from "./CompanionDeletionWarning";
import { DeletionWarnings } from "./DeletionWarnings";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useZodForm(deleteAccountRequestSchema, { password: "" });

  async function submitDeletion(values: { password: string }) {
    await dispatch(deleteAccount(values));
    showToast(t("deletion.done"));
  }

  return (
    <FormSheet
      form={form}
      title={t("deletion.title")}
      submitLabel={t("deletion.confirm")}
      isDestructive
      onSubmit={submitDeletion}
      onClose={onClose}
    >
      <Text color="textMuted">{t("deletion.message")}</Text>
      <Text variant="caption" color="textMuted">
        {t("deletion.reportCopies", { dayCount: REPORT_COPY_RETENTION_DAYS })}
      </Text>
      <DeletionWarnings />
      <CompanionDeletionWarning />
      <PasswordField control={form.control} name="password" label={t("auth:fields.password")} />
    </FormSheet>
  );
}
