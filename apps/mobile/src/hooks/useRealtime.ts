import type { ServerFrame } from "@rueda/shared/schemas/realtime";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import { useRealtimeClient } from "../realtime/RealtimeProvider";

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

function hasFrameType<Type extends ServerFrame["type"]>(
  frame: ServerFrame,
  type: Type
): frame is FrameOfType<Type> {
  return frame.type === type;
}

/** True while the socket is open and authenticated. */
export function useIsRealtimeConnected(): boolean {
  const client = useRealtimeClient();
  return useSyncExternalStore(client.addConnectionListener, () => client.isConnected);
}

/** Subscribes while mounted. Each reconnection produces a new `subscribed` frame: fetch missed data then. */
export function useChannelSubscription(channel: string | null): void {
  const client = useRealtimeClient();
  useEffect(() => (channel ? client.subscribeToChannel(channel) : undefined), [channel, client]);
}

/** Calls `listener` for each frame of `type`, on any channel. `listener` need not be memoised. */
export function useFrameListener<Type extends ServerFrame["type"]>(
  type: Type,
  listener: (frame: FrameOfType<Type>) => void
): void {
  const client = useRealtimeClient();
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (hasFrameType(frame, type)) listener(frame);
  });
  useEffect(() => client.addFrameListener((frame) => handleFrame(frame)), [client]);
}
