import NetInfo from "@react-native-community/netinfo";

import type { ApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `null` and `undefined` values are omitted. */
  params?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
  /** `FormData` is sent as multipart, anything else as JSON. */
  body?: unknown;
  /** Reads a successful response that is a file, not a `{ data }` envelope. */
  responseHandler?: (response: Response) => Promise<unknown>;
  timeoutMs?: number;
}

type Outcome = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

/** `headers` is absent when no response arrived. */
export type ApiResult = Outcome & { headers?: Headers };

interface Envelope {
  data?: unknown;
  nextCursor?: string | null;
  error?: ApiError;
}

function buildUrl(apiUrl: string, { url, params = {} }: ApiRequest): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value == null ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return query ? `${apiUrl}${url}?${query}` : `${apiUrl}${url}`;
}

function buildRequestInit(request: ApiRequest, accessToken?: string): RequestInit {
  const { method = "GET", body } = request;
  const headers = { ...request.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) };
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return { method, headers: { ...headers, "Content-Type": "application/json" }, body: JSON.stringify(body) };
}

async function readResponse(response: Response, { responseHandler }: ApiRequest): Promise<Outcome> {
  const { status } = response;
  if (response.ok && responseHandler) return { data: await responseHandler(response) };

  // A proxy or a captive portal answers with HTML.
  const isJson = response.headers.get("Content-Type")?.includes("application/json");
  const envelope: Envelope = isJson ? await response.json() : {};
  if (envelope.error?.code) return { error: { ...envelope.error, status } };
  // Without `status`, a proxy's 401 or 404 cannot end the session or clear cached data.
  if (!response.ok || !isJson) return { error: { code: "INTERNAL_ERROR", message: `HTTP status ${status}` } };

  const { data = null, nextCursor } = envelope;
  return { data: nextCursor === undefined ? data : { items: data, nextCursor } };
}

/** Sends one HTTP request and unwraps the response envelope. Never rejects. */
export async function sendRequest(
  apiUrl: string,
  request: ApiRequest,
  accessToken?: string
): Promise<ApiResult> {
  const { url, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const init = { ...buildRequestInit(request, accessToken), signal: controller.signal };
    const response = await fetch(buildUrl(apiUrl, request), init);
    return { ...(await readResponse(response, request)), headers: response.headers };
  } catch (error) {
    void NetInfo.refresh();
    return controller.signal.aborted
      ? { error: { code: "TIMEOUT", message: `Request to ${url} exceeded timeoutMs ${timeoutMs}` } }
      : { error: { code: "OFFLINE", message: `Request to ${url} failed: ${String(error)}` } };
  } finally {
    clearTimeout(timer);
  }
}
