import { useState, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { BottomSheet } from "../sheets/BottomSheet";
import { DiscardPrompt } from "./DiscardPrompt";

interface FormSheetProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when the result resolves. When it rejects, the sheet keeps the input and shows the error. */
  onSubmit: (values: Output) => unknown;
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
  onClose,
  children
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const [error, setError] = useState<unknown>();

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      onClose();
    } catch (caughtError) {
      setError(caughtError);
    }
  });

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      isDismissible={!isSubmitting}
      onClose={isDirty ? () => setIsDiscardPromptVisible(true) : onClose}
      footer={
        isDiscardPromptVisible ? (
          <DiscardPrompt onDiscard={onClose} onCancel={() => setIsDiscardPromptVisible(false)} />
        ) : (
          <>
            <ErrorBanner error={error} />
            <Button
              label={submitLabel ?? t("actions.save")}
              variant={isDestructive ? "danger" : "primary"}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      {children}
    </BottomSheet>
  );
}
