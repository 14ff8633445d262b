import type { PickedFile } from "../../device/types/files";
import type { ApiRequest } from "./sendRequest";

/** Longer than the default, because a photo on hotel Wi-Fi can take more than 15 s. */
const UPLOAD_TIMEOUT_MS = 60_000;

export function buildUploadRequest(url: string, file: PickedFile): ApiRequest {
  const body = new FormData();
  body.append("file", file.blob, file.name);
  return { url, method: "POST", body, timeoutMs: UPLOAD_TIMEOUT_MS };
}
