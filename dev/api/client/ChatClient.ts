import { randomUUID } from "node:crypto";

import { messageSchema, type Message, type MessageFrame } from "@rueda/shared/schemas/chat";

import { SocketClient, type Frame } from "./SocketClient.ts";
import type { UserClient } from "./UserClient.ts";

type MessageContent = Partial<Omit<MessageFrame, "type">>;

const getMessage = (frame: Frame) => messageSchema.parse(frame.message);

/** One user's socket, bound to one chat channel. */
export class ChatClient {
  readonly socket: SocketClient;
  readonly channel: string;

  constructor(socket: SocketClient, channel: string) {
    this.socket = socket;
    this.channel = channel;
  }

  /** Opens a socket that can send to `channel` without subscribing to it. */
  static async open(user: UserClient, channel: string, baseUrl?: string): Promise<ChatClient> {
    return new ChatClient(await SocketClient.open(user, baseUrl), channel);
  }

  static async subscribe(user: UserClient, channel: string, baseUrl?: string): Promise<ChatClient> {
    const client = await ChatClient.open(user, channel, baseUrl);
    const frame = await client.socket.subscribe(channel);
    if (frame.type === "error") throw new Error(`subscription to ${channel} failed with ${frame.code}`);
    return client;
  }

  /** The message of every `message` frame received so far. */
  listReceivedMessages(): Message[] {
    return this.socket.frames.filter((frame) => frame.type === "message").map(getMessage);
  }

  /** Resolves with the acknowledged message. A refusal rejects with the `error` frame's `code` and `message`. */
  async sendMessage({ id = randomUUID(), ...content }: MessageContent): Promise<Message> {
    this.socket.sendFrame({ type: "message", id, channel: this.channel, ...content });
    return this.waitForMessage(id);
  }

  async waitForMessage(id: string): Promise<Message> {
    for (;;) {
      const frame = await this.socket.waitForFrame("message", "error");
      if (frame.type === "error") throw Object.assign(new Error(String(frame.message)), { code: frame.code });
      const message = getMessage(frame);
      if (message.id === id) return message;
    }
  }

  sendRead(sequence: number): void {
    this.socket.sendFrame({ type: "read", channel: this.channel, sequence });
  }

  sendTyping(): void {
    this.socket.sendFrame({ type: "typing", channel: this.channel });
  }

  /** Resolves once the server has handled every earlier frame, and its earlier frames have arrived. */
  async flushFrames(): Promise<void> {
    this.socket.sendFrame({ type: "ping" });
    await this.socket.waitForFrame("pong");
  }
}
