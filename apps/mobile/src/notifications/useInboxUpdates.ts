import { baseApi } from "../api/baseApi";
import { notificationsApi } from "../api/notificationsApi";
import { useFrameListener } from "../realtime/hooks";
import { useAppDispatch } from "../store/hooks";

export function useInboxUpdates(): void {
  const dispatch = useAppDispatch();

  // A notification reports a change that someone else made, so every mounted query may be stale.
  useFrameListener("notification", () => dispatch(baseApi.internalActions.onFocus()));
  // Frames that were sent while the socket was down are lost.
  useFrameListener("ready", () => dispatch(notificationsApi.util.invalidateTags(["Notification"])));
}
