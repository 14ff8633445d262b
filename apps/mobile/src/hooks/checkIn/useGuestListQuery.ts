import { useDownloadGuestListQuery } from "../../api/checkInApi";
import { selectGuests } from "../../store/checkIn/checkInSelectors";
import { useAppSelector } from "../useAppStore";

const DOWNLOAD_INTERVAL_MS = 5 * 60_000;
const MAX_AGE_ON_MOUNT_SECONDS = 60;

/** The event's guests, offline too. Keeps the downloaded list fresh while the caller is mounted. */
export function useGuestListQuery(eventId: string) {
  const guests = useAppSelector((state) => selectGuests(state, eventId));
  const { error, isFetching, refetch } = useDownloadGuestListQuery(eventId, {
    pollingInterval: DOWNLOAD_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: MAX_AGE_ON_MOUNT_SECONDS
  });

  return { data: guests, currentData: guests, error, isFetching, refetch };
}
