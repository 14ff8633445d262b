import { errorStatuses } from "@rueda/shared/errors";
import { authFrameSchema, CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";
import { z } from "zod";

import { AppError, convertZodError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { authenticateAccessToken } from "../modules/accounts/index.ts";
import type { Connection } from "./connection.ts";
import type { Realtime } from "./realtime.ts";

const envelopeSchema = z.looseObject({
  type: z.string(),
  id: z.string().optional(),
  channel: z.string().optional()
});
type Envelope = z.infer<typeof envelopeSchema>;

/** After a network outage, every phone sends these at once. */
const connectionSetupFrameTypes = new Set(["auth", "subscribe", "read_changes"]);

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof z.ZodError) return convertZodError(error);
  if (error instanceof SyntaxError) return new AppError("VALIDATION_FAILED", "frame is not valid JSON");
  return new AppError("INTERNAL_ERROR", "internal server error");
}

async function authenticateConnection(
  dependencies: Dependencies,
  realtime: Realtime,
  connection: Connection,
  frame: Envelope
): Promise<void> {
  const { accessToken } = authFrameSchema.parse(frame);
  const identity = await authenticateAccessToken(dependencies, accessToken);
  if (connection.identity && connection.identity.user.id !== identity.user.id) {
    throw new AppError("UNAUTHENTICATED", "accessToken belongs to another user than the socket");
  }
  if (!connection.isOpen) return;
  connection.identity = identity;
  connection.accessToken = accessToken;
  realtime.connections.addConnection(connection, identity.user.id);
  connection.sendFrame({ type: "ready" });
}

async function dispatchFrame(realtime: Realtime, connection: Connection, frame: Envelope): Promise<void> {
  if (!connection.identity) throw new AppError("UNAUTHENTICATED", "the first frame must have type auth");
  const handler = realtime.frameHandlers.get(frame.type);
  if (!handler) throw new AppError("VALIDATION_FAILED", `frame type "${frame.type}" is unknown`);
  await handler(frame, { user: connection.identity.user, connection });
}

/** Never rejects: a failure is answered with an `error` frame. */
export async function handleFrame(
  dependencies: Dependencies,
  realtime: Realtime,
  connection: Connection,
  frameText: string
): Promise<void> {
  let frame: Envelope | undefined;
  try {
    frame = envelopeSchema.parse(JSON.parse(frameText));
    if (connectionSetupFrameTypes.has(frame.type)) {
      await realtime.waitForAdmission();
      if (!connection.isOpen) return;
    }
    if (frame.type === "auth") await authenticateConnection(dependencies, realtime, connection, frame);
    else await dispatchFrame(realtime, connection, frame);
  } catch (error) {
    const { code, message, details } = convertToAppError(error);
    if (code === "INTERNAL_ERROR") dependencies.logger.error({ err: error }, "frame handling failed");
    connection.sendFrame({ type: "error", code, message, details, id: frame?.id, channel: frame?.channel });
    if (errorStatuses[code] === 401) connection.socket.close(CLOSE_CODE_UNAUTHENTICATED);
    // After reconnecting, the client repeats its authentication, subscriptions and unacknowledged sends.
    if (code === "INTERNAL_ERROR") connection.socket.close();
  }
}
