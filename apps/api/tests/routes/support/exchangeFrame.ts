import { api, SocketClient } from "../../support/harness.ts";

/** Sends `frame` on a new socket of the client. Returns the error code, or undefined when it is accepted. */
export async function exchangeFrame({ accessToken }, frame) {
  const socket = await SocketClient.openAnonymous(api.url);
  if (accessToken) socket.sendFrame({ type: "auth", accessToken });
  socket.sendFrame(frame);
  // Frames are handled in order, so the pong follows any error.
  socket.sendFrame({ type: "ping" });
  const { code } = await socket.waitForFrame("pong", "error");
  await socket.close();
  return code;
}
