import { XLSX_MIME_TYPE } from "@rueda/shared/mimeTypes";
import type { ColumnMapping } from "@rueda/shared/schemas/tableImport";
import { useState } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PickedFile } from "../../device/types/files";
import { useToast } from "../useToast";

/** Android's document providers report a CSV file under any of the last five. */
const IMPORT_MIME_TYPES = [
  XLSX_MIME_TYPE,
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel"
];

interface PreviewRequest<Column extends string, Options> {
  file: PickedFile;
  options: Options & { columnMapping?: ColumnMapping<Column> };
}

/**
 * Picks a CSV or XLSX file, and previews it again after each change of its options. `current` holds a
 * preview with the request that produced it, so an import always confirms what is on the screen.
 */
export function useTablePreview<Column extends string, Options extends object, Preview>(
  fetchPreview: (request: PreviewRequest<Column, Partial<Options>>) => Promise<Preview>,
  mimeTypes = IMPORT_MIME_TYPES
) {
  type Request = PreviewRequest<Column, Partial<Options>>;
  const { documentPicker } = useDeviceServices();
  const { showError } = useToast();
  const [current, setCurrent] = useState<Request & { preview: Preview }>();
  const [attempt, setAttempt] = useState<{ request: Request; isLoading?: boolean; error?: unknown }>();

  async function loadPreview(request: Request) {
    setAttempt({ request, isLoading: true });
    try {
      setCurrent({ ...request, preview: await fetchPreview(request) });
      setAttempt({ request });
    } catch (error) {
      setAttempt({ request, error });
    }
  }

  async function chooseFile() {
    const file = await documentPicker.pickDocument(mimeTypes).catch(showError);
    if (!file) return;
    setCurrent(undefined);
    await loadPreview({ file, options: {} });
  }

  function clearFile() {
    setCurrent(undefined);
    setAttempt(undefined);
  }

  async function changeOptions(changes: Partial<Options> | { columnMapping: ColumnMapping<Column> }) {
    if (!current || attempt?.isLoading) return;
    await loadPreview({ file: current.file, options: { ...current.options, ...changes } });
  }

  /** A header has one column, and a column one header. */
  function mapColumn(header: string, column: Column | null) {
    const otherEntries = (current?.options.columnMapping ?? []).filter(
      (entry) => entry.header !== header && (column === null || entry.column !== column)
    );
    return changeOptions({ columnMapping: [...otherEntries, { header, column }] });
  }

  return {
    current,
    fileName: attempt?.request.file.name,
    isLoading: attempt?.isLoading ?? false,
    error: attempt?.error,
    chooseFile,
    clearFile,
    changeOptions,
    mapColumn,
    retryPreview: () => attempt && loadPreview(attempt.request),
    refreshPreview: () => changeOptions({})
  };
}
