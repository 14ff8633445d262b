import { selectIsOffline } from "../api/client/clientState";
import { useAppSelector } from "./useAppStore";

/** `isOffline` is true when the device has no connection or the API's `/health` route is unreachable. */
export function useNetworkStatus() {
  return { isOffline: useAppSelector(selectIsOffline) };
}
