import type { ErrorBody } from "@rueda/shared/errors";

const MAX_ATTEMPT_COUNT = 5;

export interface ApiResponse<Data> {
  status: number;
  /** Undefined when `error` is set. */
  data: Data;
  nextCursor?: string | null;
  error?: ErrorBody;
}

/** Returns the response's data, or throws its error. */
export async function requireData<Data>(pendingResponse: Promise<ApiResponse<Data>>): Promise<Data> {
  const { status, data, error } = await pendingResponse;
  if (error) throw new Error(`request failed with ${status} ${error.code}: ${error.message}`);
  return data;
}

/** An HTTP client for the seed, the tests and the benchmarks. A 4xx or 5xx is returned, not thrown. */
export class ApiClient {
  readonly baseUrl: string;
  accessToken: string | undefined;

  constructor(baseUrl: string, accessToken?: string) {
    this.baseUrl = baseUrl;
    this.accessToken = accessToken;
  }

  /** Returns the raw response, for routes that do not answer with JSON. */
  fetchResponse(method: string, path: string, body?: unknown): Promise<Response> {
    const headers: Record<string, string> = this.accessToken
      ? { authorization: `Bearer ${this.accessToken}` }
      : {};
    if (body === undefined || body instanceof FormData)
      return fetch(this.baseUrl + path, { method, headers, body });
    headers["content-type"] = "application/json";
    return fetch(this.baseUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  /** Repeats a request that gets `SERVER_BUSY`, as the app does. */
  async request<Data>(method: string, path: string, body?: unknown): Promise<ApiResponse<Data>> {
    for (let attemptCount = 1; ; attemptCount++) {
      const response = await this.fetchResponse(method, path, body);
      const result: ApiResponse<Data> = { status: response.status, ...JSON.parse(await response.text()) };
      if (result.error?.code !== "SERVER_BUSY" || attemptCount === MAX_ATTEMPT_COUNT) return result;
    }
  }

  get<Data>(path: string) {
    return this.request<Data>("GET", path);
  }

  post<Data>(path: string, body?: unknown) {
    return this.request<Data>("POST", path, body);
  }

  put<Data>(path: string, body?: unknown) {
    return this.request<Data>("PUT", path, body);
  }

  patch<Data>(path: string, body?: unknown) {
    return this.request<Data>("PATCH", path, body);
  }

  delete<Data>(path: string, body?: unknown) {
    return this.request<Data>("DELETE", path, body);
  }

  uploadFile<Data>(path: string, content: Uint8Array | string, fileName: string) {
    const form = new FormData();
    form.append("file", new Blob([Buffer.from(content)]), fileName);
    return this.post<Data>(path, form);
  }
}
