import type { User } from "@rueda/shared/schemas/accounts";
import { parseChannel, type ChannelParts } from "@rueda/shared/schemas/realtime";
import type { z } from "zod";

import { createNotFoundError } from "../appError.ts";
import type { Connection } from "./connection.ts";
import { ConnectionRegistry } from "./connectionRegistry.ts";
import type { SignalListener } from "./signalListener.ts";

export interface FrameContext {
  user: User;
  connection: Connection;
}

type FrameHandler<Frame> = (frame: Frame, context: FrameContext) => void | Promise<void>;

/** Throws an `AppError` unless `user` may subscribe. */
type ChannelAuthorizer = (user: User, parts: ChannelParts & { channel: string }) => Promise<unknown>;

interface ChannelKind {
  authorize: ChannelAuthorizer;
  /** Runs after a subscription is registered. The `subscribed` frame includes its result. */
  onSubscribe?: (channel: string) => Promise<{ revision: number }>;
}

/** What a module uses to add channels, client frames and signals to the WebSocket. */
export class Realtime {
  readonly connections = new ConnectionRegistry();
  readonly frameHandlers = new Map<string, FrameHandler<unknown>>();
  readonly signals: SignalListener;
  readonly waitForAdmission: () => Promise<void>;
  readonly #channelKinds = new Map<string, ChannelKind>();

  constructor(signals: SignalListener, waitForAdmission: () => Promise<void>) {
    this.waitForAdmission = waitForAdmission;
    this.signals = signals;
  }

  /** A socket's frames are handled one at a time, in order. A thrown `AppError` becomes an `error` frame. */
  onFrame<Frame extends { type: string }>(
    type: Frame["type"],
    schema: z.ZodType<Frame>,
    handler: FrameHandler<Frame>
  ): void {
    this.frameHandlers.set(type, (frame, context) => handler(schema.parse(frame), context));
  }

  /** `authorize` runs on `subscribe` and again after each `publishAccessChange` for the subscriber. */
  addChannelKind(kind: string, authorize: ChannelAuthorizer, onSubscribe?: ChannelKind["onSubscribe"]): void {
    this.#channelKinds.set(kind, { authorize, onSubscribe });
  }

  async requireChannelAccess(user: User, channel: string): Promise<void> {
    await this.getChannelKind(channel).authorize(user, { ...parseChannel(channel), channel });
  }

  getChannelKind(channel: string): ChannelKind {
    const channelKind = this.#channelKinds.get(parseChannel(channel).kind);
    if (!channelKind) throw createNotFoundError("channel", channel);
    return channelKind;
  }
}
