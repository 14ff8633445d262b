import { errorStatuses } from "@rueda/shared/errors";
import { useEffect } from "react";

import { isPermanentError } from "../../api/client/ApiError";
import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import { messageRefused, selectNextOutboxMessage } from "../../store/chat/outboxSlice";
import { retryMessage } from "../../store/chat/retryMessage";
import { useAppDispatch, useAppSelector } from "../useAppStore";
import { useFrameListener, useIsRealtimeConnected } from "../useRealtime";

const RESEND_INTERVAL_MS = 5_000;

/** Sends the oldest queued message until it is acknowledged or refused, which keeps the outbox in order. */
export function useOutboxDelivery(): void {
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isConnected = useIsRealtimeConnected();
  const message = useAppSelector(selectNextOutboxMessage);

  useEffect(() => {
    if (!isConnected || !message) return;
    const { id, channel, text, photoUrl, replyToId } = message;
    const sendMessage = () => client.sendFrame({ type: "message", id, channel, text, photoUrl, replyToId });
    sendMessage();
    const timer = setInterval(sendMessage, RESEND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, isConnected, message]);

  useFrameListener("error", (frame) => {
    const { id, code, details } = frame;
    if (id && isPermanentError({ ...frame, status: errorStatuses[code] })) {
      dispatch(messageRefused({ id, error: { code, details } }));
      if (code === "PHOTO_NOT_OWNED") void dispatch(retryMessage(id));
    }
  });
}
