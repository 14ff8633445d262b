import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { DisplayValues } from "../../hooks/forms/useVersionedForm";
import { useSheetError } from "../../hooks/sheets/useSheetError";
import { BottomSheet } from "../sheets/BottomSheet";
import { ConfirmPrompt } from "../sheets/ConfirmPrompt";
import { Button } from "../ui/Button";
import { DiscardPrompt } from "./DiscardPrompt";
import { FormErrorBanner } from "./FormErrorBanner";

interface FormSheetProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when the result resolves. When it rejects, the sheet keeps the input and shows the error. */
  onSubmit: (values: Output) => unknown;
  /** From `useVersionedForm`. Listed below the error. */
  concurrentChanges?: DisplayValues;
  /** Adds a delete button with a confirmation. The sheet closes when `onDelete` resolves. */
  deletion?: { label: string; title: string; message: string; onDelete: () => Promise<unknown> };
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. It is open while mounted, so each opening starts from the default values. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  submitLabel,
  isDestructive,
  onSubmit,
  concurrentChanges,
  deletion,
  onClose,
  children
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [prompt, setPrompt] = useState<"discard" | "delete">();
  const closePrompt = () => setPrompt(undefined);
  const { error, reportError, clearError } = useSheetError();

  function closeSheet() {
    clearError();
    onClose();
  }

  const submitForm = form.handleSubmit(async (values) => {
    clearError();
    try {
      await onSubmit(values);
      onClose();
    } catch (caughtError) {
      reportError(caughtError);
    }
  });

  function renderFooter() {
    if (prompt === "discard") return <DiscardPrompt onDiscard={closeSheet} onCancel={closePrompt} />;
    if (prompt === "delete" && deletion) {
      return (
        <ConfirmPrompt
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t("actions.delete")}
          onConfirm={() => deletion.onDelete().then(closeSheet)}
          onCancel={closePrompt}
        />
      );
    }
    return (
      <>
        <FormErrorBanner error={error} concurrentChanges={concurrentChanges} />
        <Button
          label={submitLabel ?? t("actions.save")}
          variant={isDestructive ? "danger" : "primary"}
          onPress={submitForm}
        />
      </>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      isDismissible={!isSubmitting}
      onClose={isDirty ? () => setPrompt("discard") : closeSheet}
      footer={renderFooter()}
    >
      {children}
      {deletion && !prompt && (
        <Button variant="danger" icon={Trash} label={deletion.label} onPress={() => setPrompt("delete")} />
      )}
    </BottomSheet>
  );
}
