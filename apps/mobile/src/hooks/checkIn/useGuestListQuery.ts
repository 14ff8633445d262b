import { useDownloadGuestListQuery } from "../../api/checkInApi";
import { selectGuests } from "../../store/checkIn/checkInSelectors";
import { useAppSelector } from "../useAppStore";

const DOWNLOAD_INTERVAL_MS = 5 * 60_000;
const MAX_AGE_ON_MOUNT_SECONDS = 60;

/** The event's guests, offline too. Keeps the downloaded list fresh while the caller is mounted. */
export function useGuestListQuery(eventId: string) {
  const guests = useAppSelector((state) => selectGuests(state, eventId));
  // The list provides no tag, because every scan and payment would then download all of it again.
  const { error, isFetching, refetch } = useDownloadGuestListQuery(eventId, {
    pollingInterval: DOWNLOAD_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    refetchOnMountOrArgChange: MAX_AGE_ON_MOUNT_SECONDS
  });

  return { data: guests, currentData: guests, error, isFetching, refetch };
}
