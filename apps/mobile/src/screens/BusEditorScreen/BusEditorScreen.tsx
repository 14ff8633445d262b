import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import BusFront from "lucide-react-native/icons/bus-front";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetEventQuery } from "../../api/eventsApi";
import { BoardingLink } from "../../components/boarding/BoardingLink";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useLiveBusRoutes } from "../../hooks/bus/useLiveBusRoutes";
import { MovePassengersSheet } from "./MovePassengersSheet";
import { ReturnRouteSheet } from "./ReturnRouteSheet";
import { RouteSection } from "./RouteSection";
import { RouteSheet } from "./RouteSheet";
import { StopSheet } from "./StopSheet";
import { useBusDeletion } from "./useBusDeletion";

/** The records as they were when the sheet opened, which keep it open after their deletion. */
interface OpenSheet {
  kind: "route" | "returnRoute" | "stop";
  route?: BusRoute;
  stop?: BusStop;
}

/** Staff edit routes and broadcast. Bus crew only broadcast. */
export function BusEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("bus");
  const isEditable = useCurrentUser().role === "staff";
  const eventQuery = useGetEventQuery(eventId);
  const routesQuery = useLiveBusRoutes(eventId);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const closeSheet = () => setOpenSheet(undefined);
  const { requestDeletion, deleteTarget, blockedDeletion, clearBlockedDeletion } = useBusDeletion();

  const event = eventQuery.currentData;
  const editedRoute =
    routesQuery.currentData?.find(({ id }) => id === openSheet?.route?.id) ?? openSheet?.route;
  const editedStop = editedRoute?.stops.find(({ id }) => id === openSheet?.stop?.id) ?? openSheet?.stop;

  return (
    <Screen
      title={t("editor.title")}
      onRefresh={routesQuery.refetch}
      footer={
        isEditable && (
          <Button icon={Plus} label={t("editor.addRoute")} onPress={() => setOpenSheet({ kind: "route" })} />
        )
      }
    >
      <BoardingLink eventId={eventId} />
      {event ? (
        <QueryView query={routesQuery}>
          {(routes) =>
            routes.length === 0 ? (
              <EmptyState
                icon={BusFront}
                title={t("empty.title")}
                message={t(isEditable ? "editor.emptyMessage" : "empty.message")}
              />
            ) : (
              routes.map((route) => (
                <RouteSection
                  key={route.id}
                  event={event}
                  route={route}
                  isEditable={isEditable}
                  onEditRoute={() => setOpenSheet({ kind: "route", route })}
                  onCreateReturnRoute={() => setOpenSheet({ kind: "returnRoute", route })}
                  onEditStop={(stop) => setOpenSheet({ kind: "stop", route, stop })}
                />
              ))
            )
          }
        </QueryView>
      ) : (
        <QueryFallback query={eventQuery} />
      )}
      {openSheet?.kind === "route" && (
        <RouteSheet eventId={eventId} route={editedRoute} onDelete={requestDeletion} onClose={closeSheet} />
      )}
      {openSheet?.kind === "stop" && event && editedRoute && (
        <StopSheet
          event={event}
          route={editedRoute}
          stop={editedStop}
          onDelete={requestDeletion}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === "returnRoute" && event && editedRoute && (
        <ReturnRouteSheet event={event} outboundRoute={editedRoute} onClose={closeSheet} />
      )}
      {blockedDeletion && event && (
        <MovePassengersSheet
          deletion={blockedDeletion}
          routes={routesQuery.currentData ?? []}
          timeZone={event.timeZone}
          onDelete={(query) => deleteTarget(blockedDeletion, query)}
          onClose={clearBlockedDeletion}
        />
      )}
    </Screen>
  );
}
