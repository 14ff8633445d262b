import type { ServerFrame } from "@rueda/shared/schemas/realtime";
import type { WebSocket } from "ws";

import type { Identity } from "../modules/accounts/index.ts";

/** A client with more unsent data than this is disconnected. It catches up after reconnecting. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** One client socket. */
export class Connection {
  readonly socket: WebSocket;
  readonly channels = new Set<string>();
  /** Null until the `auth` frame is accepted. */
  identity: Identity | null = null;
  /** The token of the latest accepted `auth` frame. */
  accessToken = "";

  constructor(socket: WebSocket) {
    this.socket = socket;
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendEncodedFrame(encodeFrame(frame));
  }

  sendEncodedFrame(encodedFrame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(encodedFrame, { binary: false });
  }
}
