import websocket from "@fastify/websocket";
import { MAX_FRAME_BYTES } from "@rueda/shared/limits";
import {
  pingFrameSchema,
  subscribeFrameSchema,
  unsubscribeFrameSchema
} from "@rueda/shared/schemas/realtime";
import { noop } from "es-toolkit";

import { AppError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { publicAccess, type App } from "../http/routing.ts";
import { acceptSocket } from "./acceptSocket.ts";
import { Realtime } from "./realtime.ts";
import { revalidateConnections } from "./revalidateConnections.ts";
import { SignalListener } from "./signalListener.ts";
import { accessChangedSignal } from "./signals.ts";

declare module "fastify" {
  interface FastifyInstance {
    realtime: Realtime;
  }
}

/** `closeTimeout` keeps a phone that has lost its signal from delaying shutdown. */
const socketOptions = { maxPayload: MAX_FRAME_BYTES, closeTimeout: 2_000 };

function registerTransportFrames(realtime: Realtime): void {
  realtime.onFrame("ping", pingFrameSchema, (_frame, { connection }) =>
    connection.sendFrame({ type: "pong" })
  );

  realtime.onFrame("subscribe", subscribeFrameSchema, async ({ channel }, { user, connection }) => {
    await realtime.requireChannelAccess(user, channel);
    if (!connection.isOpen) return;
    // An access change that arrived during the check has replaced the identity without seeing this channel.
    if (connection.identity && connection.identity.user !== user) {
      await realtime.requireChannelAccess(connection.identity.user, channel);
      if (!connection.isOpen) return;
    }
    realtime.connections.addSubscription(connection, channel);
    const channelState = await realtime.getChannelKind(channel).onSubscribe?.(channel);
    connection.sendFrame({ type: "subscribed", channel, ...channelState });
  });

  realtime.onFrame("unsubscribe", unsubscribeFrameSchema, ({ channel }, { connection }) => {
    realtime.connections.removeSubscription(connection, channel);
    connection.sendFrame({ type: "unsubscribed", channel });
  });
}

/** Adds `GET /ws` and `app.realtime`. */
export async function registerRealtime(app: App, dependencies: Dependencies): Promise<void> {
  // A frame is delayed but never refused, because a reconnection would cost more than handling it.
  const realtime = new Realtime(new SignalListener(dependencies), () => app.waitForAdmission().catch(noop));
  app.decorate("realtime", realtime);
  registerTransportFrames(realtime);

  realtime.signals.onSignal(
    accessChangedSignal,
    ({ userId }) => revalidateConnections(dependencies, realtime, userId),
    { isCoalesced: true }
  );
  realtime.signals.onResync(async () => {
    for (const userId of realtime.connections.byUserId.keys()) {
      await revalidateConnections(dependencies, realtime, userId);
    }
  });
  app.addHook("onReady", () => realtime.signals.start());
  app.addHook("onClose", () => realtime.signals.stop());

  await app.register(websocket, { options: socketOptions });
  app.route({
    method: "GET",
    url: "/ws",
    config: publicAccess,
    wsHandler: (socket) => acceptSocket(dependencies, realtime, socket),
    handler: async () => {
      throw new AppError("VALIDATION_FAILED", "GET /ws requires a WebSocket upgrade");
    }
  });
}
