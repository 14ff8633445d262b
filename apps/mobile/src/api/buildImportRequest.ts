import type { ColumnMapping } from "@rueda/shared/schemas/tableImport";

import type { PickedFile } from "../device/types/files";
import { buildUploadRequest } from "./client/buildUploadRequest";
import type { ApiRequest } from "./client/sendRequest";

/** The upload of a table import or of its preview, with `options` as the query parameters. */
export function buildImportRequest(
  url: ApiRequest["url"],
  file: PickedFile,
  options: { columnMapping?: ColumnMapping }
): ApiRequest {
  const columnMapping = options.columnMapping && JSON.stringify(options.columnMapping);
  return { ...buildUploadRequest(url, file), params: { ...options, columnMapping } };
}
