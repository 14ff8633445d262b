import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { LoadingState } from "../../components/ui/LoadingState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { ImportErrors } from "./ImportErrors";
import { ImportGuide } from "./ImportGuide";
import { ImportPreview } from "./ImportPreview";
import { useProgrammeImport } from "./useProgrammeImport";

export function ProgrammeImportScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("programme");
  const { isOffline } = useNetworkStatus();
  const eventQuery = useGetEventQuery(eventId);
  const { fileName, preview, isImporting, chooseFile, refetchPreview, confirmImport } =
    useProgrammeImport(eventId);

  const sessions = preview.data;
  const changeCount = sessions?.filter((session) => session.change !== "unchanged").length ?? 0;

  return (
    <Screen
      title={t("import.title")}
      subtitle={fileName}
      isScrollable={!sessions}
      footer={
        <>
          {changeCount > 0 && (
            <Button
              label={t("import.confirm", { count: changeCount })}
              isDisabled={isOffline}
              onPress={confirmImport}
            />
          )}
          <Button
            label={fileName ? t("import.chooseAnother") : t("import.choose")}
            variant={changeCount > 0 ? "ghost" : "primary"}
            isCompact={changeCount > 0}
            isDisabled={isOffline || isImporting}
            onPress={chooseFile}
          />
        </>
      }
    >
      {preview.isLoading && <LoadingState message={t("import.checking")} />}
      {preview.isError && <ImportErrors error={preview.error} onRetry={refetchPreview} />}
      {(preview.isUninitialized || preview.isError) && <ImportGuide eventId={eventId} />}
      {sessions && (
        <QueryView query={eventQuery}>
          {(event) => <ImportPreview event={event} sessions={sessions} />}
        </QueryView>
      )}
    </Screen>
  );
}
