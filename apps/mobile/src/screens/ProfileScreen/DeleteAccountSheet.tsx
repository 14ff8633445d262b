import { deleteAccountRequestSchema } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { useDeleteAccountMutation } from "../../api/accountApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { PasswordField } from "../../components/forms/PasswordField";
import { useZodForm } from "../../components/forms/useZodForm";
import { Text } from "../../components/Text";
import { useToast } from "../../components/toast/useToast";
import { signedOut } from "../../store/authSlice";
import { useAppDispatch } from "../../store/hooks";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useZodForm(deleteAccountRequestSchema, { password: "" });
  const [deleteAccount] = useDeleteAccountMutation();

  async function submitDeletion(values: { password: string }) {
    await deleteAccount(values).unwrap();
    dispatch(signedOut());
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
      <PasswordField control={form.control} name="password" label={t("auth:fields.password")} />
    </FormSheet>
  );
}
