import { mapValues } from "es-toolkit";

import type { PickedFile } from "../device/types/files";
import { buildUploadRequest } from "./client/buildUploadRequest";
import type { ApiRequest } from "./client/sendRequest";

/** The upload of a table import or of its preview. `options` become query parameters, an object as JSON. */
export function buildImportRequest(
  url: ApiRequest["url"],
  file: PickedFile,
  options: Record<string, string | number | object | undefined>
): ApiRequest {
  const params = mapValues(options, (value) => (typeof value === "object" ? JSON.stringify(value) : value));
  return { ...buildUploadRequest(url, file), params };
}
