import { useAppSelector } from "../store/hooks";
import { selectIsOffline } from "../store/networkSlice";

/** `isOffline` is true when the device has no connection or the API's `/health` route is unreachable. */
export function useNetworkStatus() {
  return { isOffline: useAppSelector(selectIsOffline) };
}
