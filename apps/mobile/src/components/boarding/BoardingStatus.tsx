import { findSeat } from "@rueda/shared/rules/boarding";
import { useTranslation } from "react-i18next";

import { useListRoutePassengersQuery, type RouteKey } from "../../api/boardingApi";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectPassengerList, selectPassengers } from "../../store/boarding/boardingSelectors";
import { QueuedScansBanner } from "../checkIn/QueuedScansBanner";
import { ScanProgress } from "../checkIn/ScanProgress";

/** The route's count. While it is mounted, the list follows the boardings of other phones. */
export function BoardingStatus({ eventId, routeId }: RouteKey) {
  const { t } = useTranslation("boarding");
  const list = useAppSelector((state) => selectPassengerList(state, eventId));
  const passengers = useAppSelector((state) => selectPassengers(state, eventId));
  useListRoutePassengersQuery({ eventId, routeId });
  if (!list || !passengers) return null;

  const seats = passengers.flatMap((passenger) => findSeat(passenger, routeId) ?? []);
  const boardedCount = seats.filter(({ boarding }) => boarding).length;

  return (
    <>
      <ScanProgress
        label={t("count", { boarded: boardedCount, expected: seats.length })}
        admittedCount={boardedCount}
        expectedCount={seats.length}
        listObservedAt={list.observedAt}
      />
      <QueuedScansBanner />
    </>
  );
}
