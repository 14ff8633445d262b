import type { ClientFrame, ServerFrame } from "@rueda/shared/schemas/realtime";

import type { AppStore } from "../store/createStore";
import { openConnection, type Connection } from "./openConnection";

type Unsubscribe = () => void;

/** Holds the channel subscriptions and listeners, which outlive any single connection. */
export class RealtimeClient {
  /** True from the server's `ready` frame until the socket closes. */
  isConnected = false;
  /** The opposite of `isConnected`, except that both are false during the first attempt to connect. */
  isDisconnected = false;

  private connection: Connection | undefined;
  private readonly referenceCounts = new Map<string, number>();
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly connectionListeners = new Set<() => void>();

  /** Returns the function that disconnects. */
  connect(store: AppStore): Unsubscribe {
    this.connection = openConnection(store, {
      onFrame: (frame) => this.handleFrame(frame),
      onDisconnect: () => this.setConnected(false)
    });
    return this.connection.close;
  }

  /** Returns false, and drops the frame, while disconnected. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isConnected) this.connection?.sendFrame(frame);
    return this.isConnected;
  }

  subscribeToChannel(channel: string): Unsubscribe {
    const referenceCount = this.referenceCounts.get(channel) ?? 0;
    this.referenceCounts.set(channel, referenceCount + 1);
    if (referenceCount === 0) this.sendFrame({ type: "subscribe", channel });
    return () => this.releaseChannel(channel);
  }

  addFrameListener(listener: (frame: ServerFrame) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => void this.frameListeners.delete(listener);
  }

  /** An arrow function, so that `useSyncExternalStore` can take it unbound. */
  readonly addConnectionListener = (listener: () => void): Unsubscribe => {
    this.connectionListeners.add(listener);
    return () => void this.connectionListeners.delete(listener);
  };

  private releaseChannel(channel: string): void {
    const referenceCount = this.referenceCounts.get(channel) ?? 0;
    if (referenceCount > 1) {
      this.referenceCounts.set(channel, referenceCount - 1);
      return;
    }
    this.referenceCounts.delete(channel);
    this.sendFrame({ type: "unsubscribe", channel });
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "ready" && !this.isConnected) {
      for (const channel of this.referenceCounts.keys())
        this.connection?.sendFrame({ type: "subscribe", channel });
      this.setConnected(true);
    }
    for (const listener of this.frameListeners) listener(frame);
  }

  private setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.isDisconnected = !isConnected;
    for (const listener of this.connectionListeners) listener();
  }
}
