import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Row } from "../Row";
import { Text } from "../Text";

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces a sheet's footer. It is not a second sheet, because iOS cannot dismiss two modals at once. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="bodyStrong" role="alert" aria-live="polite">
        {t("discard.title")}
      </Text>
      <Row gap="sm" align="stretch">
        <Button label={t("discard.cancel")} variant="secondary" onPress={onCancel} flex />
        <Button label={t("discard.confirm")} variant="danger" onPress={onDiscard} flex />
      </Row>
    </>
  );
}
