import type { AppThunk } from "../../store/createStore";
import { sendAuthorizedRequest } from "./sendAuthorizedRequest";

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Bypasses RTK Query, because binary content does not belong in the store. Rejects with an `ApiError`. */
export function downloadFile(url: string): AppThunk<Promise<Uint8Array<ArrayBuffer>>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      sendAuthorizedRequest({
        url,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        responseHandler: (response) => response.arrayBuffer()
      })
    );
    if (error) throw error;
    return new Uint8Array(data as ArrayBuffer);
  };
}
