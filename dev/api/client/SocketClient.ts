import { once } from "node:events";

import { WebSocket } from "ws";

import type { UserClient } from "./UserClient.ts";

export interface Frame {
  type: string;
  [field: string]: unknown;
}

const FRAME_TIMEOUT_MS = 20_000;

/** A WebSocket client that records what it receives. */
export class SocketClient {
  readonly socket: WebSocket;
  /** Every frame received so far. */
  readonly frames: Frame[] = [];
  readonly closeCode: Promise<number>;
  private readonly consumedFrames = new Set<Frame>();

  constructor(baseUrl: string) {
    this.socket = new WebSocket(`${baseUrl}/ws`);
    this.socket.on("message", (data) => this.frames.push(JSON.parse(String(data))));
    this.closeCode = new Promise((resolve) => this.socket.on("close", resolve));
  }

  static async openAnonymous(baseUrl: string): Promise<SocketClient> {
    const client = new SocketClient(baseUrl);
    await once(client.socket, "open");
    return client;
  }

  /** Opens an authenticated socket, optionally to another API process than the user's. */
  static async open(user: UserClient, baseUrl = user.baseUrl): Promise<SocketClient> {
    await user.refreshTokens();
    const client = await SocketClient.openAnonymous(baseUrl);
    client.sendFrame({ type: "auth", accessToken: user.accessToken });
    await client.waitForFrame("ready");
    return client;
  }

  sendFrame(frame: Frame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Returns the oldest frame of one of `types` that no earlier call has returned. */
  async waitForFrame(...types: string[]): Promise<Frame> {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const frame = this.frames.find(
        (candidate) => types.includes(candidate.type) && !this.consumedFrames.has(candidate)
      );
      if (frame) {
        this.consumedFrames.add(frame);
        return frame;
      }
      await once(this.socket, "message", { signal }).catch((cause: unknown) => {
        throw new Error(`no ${types.join(" or ")} frame; last frame: ${JSON.stringify(this.frames.at(-1))}`, {
          cause
        });
      });
    }
  }

  /** Returns the `subscribed` or `error` frame. */
  subscribe(channel: string): Promise<Frame> {
    this.sendFrame({ type: "subscribe", channel });
    return this.waitForFrame("subscribed", "error");
  }

  async close(): Promise<void> {
    this.socket.close();
    await this.closeCode;
  }
}
