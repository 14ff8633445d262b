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
type ChannelAuthoriser = (user: User, channel: ChannelParts) => Promise<unknown>;

/** What a module uses to add channels, client frames and signals to the WebSocket. */
export class Realtime {
  readonly connections = new ConnectionRegistry();
  readonly frameHandlers = new Map<string, FrameHandler<unknown>>();
  readonly signals: SignalListener;
  readonly #channelAuthorisers = new Map<string, ChannelAuthoriser>();

  constructor(signals: SignalListener) {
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

  /** `authorise` runs on `subscribe` and again after each `publishAccessChange` for the subscriber. */
  addChannelKind(kind: string, authorise: ChannelAuthoriser): void {
    this.#channelAuthorisers.set(kind, authorise);
  }

  async requireChannelAccess(user: User, channel: string): Promise<void> {
    const parts = parseChannel(channel);
    const authorise = this.#channelAuthorisers.get(parts.kind);
    if (!authorise) throw createNotFoundError("channel", channel);
    await authorise(user, parts);
  }
}
