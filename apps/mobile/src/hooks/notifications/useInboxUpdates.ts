import { baseApi } from "../../api/client/baseApi";
import { notificationsApi } from "../../api/notificationsApi";
import { useAppDispatch } from "../useAppStore";
import { useFrameListener } from "../useRealtime";

export function useInboxUpdates(): void {
  const dispatch = useAppDispatch();
  const refetchInbox = () => dispatch(notificationsApi.util.invalidateTags(["Notification"]));

  useFrameListener("notification", ({ kind }) => {
    // These two reach thousands of phones at once and change no other data.
    if (kind === "announcement" || kind === "reminder") refetchInbox();
    // Any other kind reports a change that someone else made, so every mounted query may be stale.
    else dispatch(baseApi.internalActions.onFocus());
  });
  // Frames that were sent while the socket was down are lost.
  useFrameListener("ready", refetchInbox);
}
