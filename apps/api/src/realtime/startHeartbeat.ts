import { CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";
import { addMilliseconds } from "date-fns/addMilliseconds";

import type { Dependencies } from "../dependencies.ts";
import { isAccessTokenValid } from "../modules/accounts/index.ts";
import type { Connection } from "./connection.ts";

/** A socket must authenticate, and then answer each ping, within this interval. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/** How long before its token expires a client is asked to authenticate again. */
const TOKEN_RENEWAL_MARGIN_MS = 2 * HEARTBEAT_INTERVAL_MS;

/** Closes the socket when it is unauthenticated or unresponsive, or keeps an expired token. */
export function startHeartbeat({ settings, clock }: Dependencies, connection: Connection): void {
  const { socket } = connection;
  let isAwaitingPong = false;
  let expiringToken: string | undefined;

  function checkAccessToken(): void {
    const { accessToken } = connection;
    const isValidAt = (time: Date) => isAccessTokenValid(settings.tokenSecret, accessToken, time);
    if (isValidAt(addMilliseconds(clock.now(), TOKEN_RENEWAL_MARGIN_MS))) return;
    if (accessToken === expiringToken && !isValidAt(clock.now())) {
      return socket.close(CLOSE_CODE_UNAUTHENTICATED);
    }
    expiringToken = accessToken;
    connection.sendFrame({ type: "token_expiring" });
  }

  const timer = setInterval(() => {
    if (isAwaitingPong || !connection.identity) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    checkAccessToken();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on("pong", () => {
    isAwaitingPong = false;
  });
  socket.on("close", () => clearInterval(timer));
}
