import { useTranslation } from "react-i18next";

import { PassengersView } from "../../components/boarding/PassengersView";
import { CheckpointScreen } from "../../components/checkIn/CheckpointScreen";
import { RouteBoarding } from "./RouteBoarding";

export function BoardingScreen({ eventId, routeId }: { eventId: string; routeId?: string }) {
  const { t } = useTranslation("boarding");

  return (
    <CheckpointScreen eventId={eventId} title={t("title")}>
      {(event) => (
        <PassengersView eventId={eventId}>
          {(passengers) => <RouteBoarding event={event} passengers={passengers} initialRouteId={routeId} />}
        </PassengersView>
      )}
    </CheckpointScreen>
  );
}
