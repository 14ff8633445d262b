import { useDownloadPassengerListQuery } from "../../api/boardingApi";
import { selectPassengers } from "../../store/boarding/boardingSelectors";
import { useAppSelector } from "../useAppStore";

/** The passengers of all the event's routes, offline too. */
export function usePassengersQuery(eventId: string) {
  const passengers = useAppSelector((state) => selectPassengers(state, eventId));
  const { error, isFetching, refetch } = useDownloadPassengerListQuery(eventId);
  return { data: passengers, currentData: passengers, error, isFetching, refetch };
}
