import { useTranslation } from "react-i18next";

import { isPermanentError } from "../../api/client/ApiError";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import type { Action } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";

interface ImportButtonsProps {
  /** The result of `useTablePreview`, with the state of the import request. */
  tableImport: {
    fileName: string | undefined;
    isBusy: boolean;
    error: unknown;
    importError: unknown;
    chooseFile: () => unknown;
    retryPreview: () => unknown;
  };
  /** Undefined while there is nothing to import. */
  importAction: (Action & { isDisabled?: boolean }) | undefined;
}

/** The footer of an import screen. */
export function ImportButtons({ tableImport, importAction }: ImportButtonsProps) {
  const { t } = useTranslation("tableImport");
  const { isOffline } = useNetworkStatus();
  const { fileName, isBusy, error, importError, chooseFile, retryPreview } = tableImport;

  return (
    <>
      <ErrorBanner error={error} onRetry={isPermanentError(error) ? undefined : retryPreview} />
      {!error && <ErrorBanner error={importError} />}
      {importAction && <Button isDisabled={isOffline} isLoading={isBusy} {...importAction} />}
      <Button
        label={t(fileName ? "chooseAnother" : "choose")}
        variant={importAction ? "ghost" : "primary"}
        isCompact={importAction !== undefined}
        isDisabled={isOffline || isBusy}
        onPress={chooseFile}
      />
    </>
  );
}
