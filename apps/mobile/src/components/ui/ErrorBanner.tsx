import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../i18n/useErrorMessage";
import { Banner } from "./Banner";

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => unknown;
}

/** Shows a failed request's translated error. Renders nothing when `error` is undefined. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: t("actions.retry"), onPress: onRetry }}
    />
  );
}
