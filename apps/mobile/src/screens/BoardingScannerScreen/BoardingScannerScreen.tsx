import type { Passenger } from "@rueda/shared/schemas/boarding";
import { router } from "expo-router";
import Bus from "lucide-react-native/icons/bus";
import UserSearch from "lucide-react-native/icons/user-search";
import { useTranslation } from "react-i18next";

import type { RouteKey } from "../../api/boardingApi";
import { BoardingResult } from "../../components/boarding/BoardingResult";
import { BoardingStatus } from "../../components/boarding/BoardingStatus";
import { PassengersView } from "../../components/boarding/PassengersView";
import { CheckpointScreen } from "../../components/checkIn/CheckpointScreen";
import { CodeScanner } from "../../components/checkIn/CodeScanner";
import { Button } from "../../components/ui/Button";
import { IconLabel } from "../../components/ui/IconLabel";
import { createBusCheckpoint } from "../../store/boarding/createBusCheckpoint";

function findRouteName(passengers: Passenger[], routeId: string): string | undefined {
  return passengers.flatMap(({ seats }) => seats).find((seat) => seat.routeId === routeId)?.routeName;
}

export function BoardingScannerScreen({ eventId, routeId }: RouteKey) {
  const { t } = useTranslation(["boarding", "entry"]);

  return (
    <CheckpointScreen eventId={eventId} title={t("title")}>
      {(event) => (
        <PassengersView eventId={eventId}>
          {(passengers) => (
            <CodeScanner
              checkpoint={createBusCheckpoint({ eventId, routeId })}
              renderResult={(decision, onDismiss) => (
                <BoardingResult
                  event={event}
                  routeId={routeId}
                  decision={decision}
                  dismissLabel={t("entry:scanner.next")}
                  onDismiss={onDismiss}
                />
              )}
            >
              <IconLabel icon={Bus} label={findRouteName(passengers, routeId) ?? t("empty")} />
              <BoardingStatus eventId={eventId} routeId={routeId} />
              <Button
                icon={UserSearch}
                label={t("showList")}
                onPress={() => router.dismissTo(`/manage/events/${eventId}/boarding?routeId=${routeId}`)}
              />
            </CodeScanner>
          )}
        </PassengersView>
      )}
    </CheckpointScreen>
  );
}
