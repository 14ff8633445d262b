// A loopback proxy between the app and the test API. Fixtures bypass it, so they work while the app is offline.
import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { sumBy } from "es-toolkit";
import { once } from "node:events";
import { createServer, request as sendHttpRequest } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";

import { fixtures } from "./testApi";

/** `drop-response` lets the API handle the request, then closes the connection. */
type Interception =
  { status: number; body?: unknown } | "no-response" | "drop-response" | (() => Promise<unknown>);

const interceptions = new Map<string, Interception>();
const netInfoListeners = new Set<(state: unknown) => void>();
const webSockets = new Set<{ destroy(): void }>();
const clientSockets = [];
const readySockets = new WeakSet();
const state = { isOffline: false, isSocketDown: false };

const getNetInfoState = () => ({ isConnected: !state.isOffline, isInternetReachable: !state.isOffline });

function forwardRequest(request, response) {
  const { method, url, headers } = request;
  const route = `${method} ${url.split("?")[0]}`;
  const interception = interceptions.get(route);
  network.requests.push(route);

  if (state.isOffline) return response.destroy();
  if (interception === "no-response") return;
  if (typeof interception === "function") interceptions.delete(route);
  if (typeof interception === "object") {
    response.writeHead(interception.status, { "content-type": "application/json" });
    return response.end(JSON.stringify(interception.body ?? {}));
  }

  const upstream = sendHttpRequest(fixtures.anonymous.baseUrl + url, { method, headers, agent: false });
  upstream.on("response", async (upstreamResponse) => {
    if (interception === "drop-response") return response.destroy();
    await interception?.();
    upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
  });
  upstream.on("error", () => response.destroy());
  response.on("close", () => upstream.destroy());
  request.pipe(upstream);
}

function forwardUpgrade({ url, headers }, socket) {
  if (state.isOffline || state.isSocketDown) return socket.destroy();

  const { hostname, port } = new URL(fixtures.anonymous.baseUrl);
  const upstream = connect(Number(port), hostname);
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
  webSockets.add(socket);
  // Frames from the server are unmasked, so their JSON is readable here.
  upstream.on("data", (chunk) => chunk.includes('"ready"') && readySockets.add(socket));
  pipeline(socket, upstream, socket, () => webSockets.delete(socket));
}

const proxy = createServer({ keepAliveTimeout: 0 }, forwardRequest)
  .on("upgrade", forwardUpgrade)
  .on("connection", (socket) => clientSockets.push(socket));

export const network = {
  /** The app's requests in this test, such as `GET /me`. */
  requests: [] as string[],

  getUrl: () => `http://127.0.0.1:${proxy.address().port}`,

  countRequests: (route: string) => network.requests.filter((request) => request === route).length,

  /** Every byte that the app has sent or received, headers and frames included. */
  countBytes: () => sumBy(clientSockets, (socket) => socket.bytesRead + socket.bytesWritten),

  isSocketReady: () => [...webSockets].some((socket) => readySockets.has(socket)),

  async setOffline(isOffline: boolean) {
    state.isOffline = isOffline;
    await act(async () => netInfoListeners.forEach((listener) => listener(getNetInfoState())));
  },

  /** What Android reports for a network that fails the system's own connectivity check. */
  async reportUnvalidatedNetwork() {
    const netInfoState = { isConnected: true, isInternetReachable: false };
    await act(() => Promise.all([...netInfoListeners].map((listener) => listener(netInfoState))));
  },

  /** Drops and refuses WebSocket connections while HTTP keeps working. */
  setSocketDown(isSocketDown: boolean) {
    state.isSocketDown = isSocketDown;
    if (isSocketDown) webSockets.forEach((socket) => socket.destroy());
  },

  /** Applies to every request for `route`, such as `POST /auth/refresh`, until the result is called. */
  interceptRoute(route: string, interception: Interception) {
    interceptions.set(route, interception);
    return () => void interceptions.delete(route);
  },

  /** Withholds the API's next response to `route` from the app until `duringDelay` has resolved. */
  delayResponse(route: string, duringDelay: () => Promise<unknown>) {
    interceptions.set(route, duringDelay);
  }
};

export function resetNetwork() {
  proxy.closeAllConnections();
  webSockets.forEach((socket) => socket.destroy());
  interceptions.clear();
  clientSockets.length = 0;
  network.requests.length = 0;
  Object.assign(state, { isOffline: false, isSocketDown: false });
}

beforeAll(() => once(proxy.listen(0, "127.0.0.1"), "listening"));

beforeEach(() => {
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener(getNetInfoState());
    return () => netInfoListeners.delete(listener);
  });
});

afterAll(() => {
  proxy.close();
  resetNetwork();
});
