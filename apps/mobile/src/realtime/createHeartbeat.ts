export const PING_INTERVAL_MS = 25_000;
export const PONG_TIMEOUT_MS = 10_000;

/** Detects a connection that dropped without a close frame, as it does when a phone changes network. */
export function createHeartbeat(sendPing: () => void, onTimeout: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelPing() {
    clearTimeout(timer);
  }

  function awaitFrame() {
    cancelPing();
    timer = setTimeout(onTimeout, PONG_TIMEOUT_MS);
  }

  function probeConnection() {
    sendPing();
    awaitFrame();
  }

  /** Call for every incoming frame: any frame proves that the connection is alive. */
  function schedulePing() {
    cancelPing();
    timer = setTimeout(probeConnection, PING_INTERVAL_MS);
  }

  return { awaitFrame, probeConnection, schedulePing, cancelPing };
}
