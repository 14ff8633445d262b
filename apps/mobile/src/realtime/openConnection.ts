import "./messageEventPolyfill";

import {
  CLOSE_CODE_UNAUTHENTICATED,
  type ClientFrame,
  type ServerFrame
} from "@rueda/shared/schemas/realtime";
import { random } from "es-toolkit";
import ReconnectingWebSocket from "partysocket/ws";
import { AppState } from "react-native";

import { selectAccessToken, selectRefreshToken, selectApiUrl } from "../api/client/clientState";
import { refreshExpiringTokens, refreshTokens } from "../api/client/refreshTokens";
import type { AppStore } from "../store/createStore";
import { createHeartbeat } from "./createHeartbeat";

export interface Connection {
  sendFrame: (frame: ClientFrame) => void;
  close: () => void;
}

interface ConnectionListeners {
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
}

/** Opens a socket that authenticates with the store's access token and reconnects with backoff. */
export function openConnection(store: AppStore, { onFrame, onDisconnect }: ConnectionListeners): Connection {
  const url = `${selectApiUrl(store.getState()).replace(/^http/, "ws")}/ws`;
  let pendingRefresh: Promise<unknown> = Promise.resolve();
  let sentAccessToken: string | undefined;

  async function getUrlAfterRefresh() {
    await pendingRefresh;
    await store.dispatch(refreshExpiringTokens());
    return url;
  }

  const socket = new ReconnectingWebSocket(getUrlAfterRefresh, undefined, {
    // The jitter spreads the reconnections of all phones after a server restart.
    minReconnectionDelay: random(500, 1500),
    maxReconnectionDelay: 30_000,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 15_000,
    // A queued frame would be sent before `auth`.
    maxEnqueuedMessages: 0
  });
  const sendFrame = (frame: ClientFrame) => void socket.send(JSON.stringify(frame));
  const isOpen = () => socket.readyState === socket.OPEN;
  const heartbeat = createHeartbeat(
    () => sendFrame({ type: "ping" }),
    () => socket.reconnect()
  );

  function sendAccessToken() {
    const accessToken = selectAccessToken(store.getState());
    if (!isOpen() || !accessToken || accessToken === sentAccessToken) return;
    sentAccessToken = accessToken;
    sendFrame({ type: "auth", accessToken });
  }

  function renewAccessToken() {
    const refreshToken = selectRefreshToken(store.getState());
    if (refreshToken) pendingRefresh = store.dispatch(refreshTokens(refreshToken));
  }

  socket.onopen = () => {
    sentAccessToken = undefined;
    sendAccessToken();
    heartbeat.awaitFrame();
  };
  socket.onmessage = ({ data }) => {
    heartbeat.schedulePing();
    const frame = JSON.parse(String(data)) as ServerFrame;
    if (frame.type === "token_expiring") renewAccessToken();
    onFrame(frame);
  };
  socket.onclose = ({ code }) => {
    heartbeat.cancelPing();
    onDisconnect();
    if (code === CLOSE_CODE_UNAUTHENTICATED) renewAccessToken();
  };

  const unsubscribeFromStore = store.subscribe(sendAccessToken);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active" && isOpen()) heartbeat.probeConnection();
  });

  function close() {
    unsubscribeFromStore();
    appStateSubscription.remove();
    socket.close();
    // A socket that was already closing reports its close event later.
    socket.onclose = null;
    heartbeat.cancelPing();
    onDisconnect();
  }

  return { sendFrame, close };
}
