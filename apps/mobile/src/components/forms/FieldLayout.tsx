import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { FieldError } from "./FieldError";

interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  isOptional?: boolean;
  children: ReactNode;
}

/** A control with its label above and its error, or else its hint, below. */
export function FieldLayout({ label, hint, errorMessage, isOptional, children }: FieldLayoutProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="label" flex>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {t("form.optional")}
          </Text>
        )}
      </Row>
      {children}
      <FieldError label={label} message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
