import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface ConfirmPromptProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** When the result rejects, the prompt shows the error. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Confirms a destructive action inside a modal that the action closes, where a `ConfirmSheet` cannot be nested. */
export function ConfirmPrompt({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel
}: ConfirmPromptProps) {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  useAnnouncement(title, message);

  async function confirmAction() {
    try {
      await onConfirm();
    } catch (caughtError) {
      setError(caughtError);
    }
  }

  return (
    <>
      <Stack gap="xs" accessible role="alert">
        <Text variant="bodyStrong">{title}</Text>
        {message ? <Text color="textMuted">{message}</Text> : null}
      </Stack>
      <ErrorBanner error={error} />
      <Row gap="sm" align="stretch">
        <Button label={cancelLabel ?? t("actions.cancel")} variant="secondary" onPress={onCancel} flex />
        <Button label={confirmLabel} variant="danger" onPress={confirmAction} flex />
      </Row>
    </>
  );
}
