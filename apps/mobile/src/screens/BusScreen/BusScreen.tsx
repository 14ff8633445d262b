import BusFront from "lucide-react-native/icons/bus-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetEventQuery } from "../../api/eventsApi";
import { ChipRow } from "../../components/ui/ChipRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveBusRoutes } from "../../hooks/bus/useLiveBusRoutes";
import { useNow } from "../../hooks/useNow";
import { RouteOverview } from "./RouteOverview";
import { findCurrentRoute } from "./timetable";

export function BusScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("bus");
  const now = useNow();
  const eventQuery = useGetEventQuery(eventId);
  const routesQuery = useLiveBusRoutes(eventId);
  const [selectedRouteId, setSelectedRouteId] = useState<string>();
  if (!eventQuery.currentData) return <QueryFallback query={eventQuery} />;

  const { timeZone } = eventQuery.currentData;
  const routes = routesQuery.currentData ?? [];
  const route = routes.find(({ id }) => id === selectedRouteId) ?? findCurrentRoute(routes, now);
  const routeOptions = routes.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Screen variant="embedded" isScrollable={false}>
      <QueryView query={routesQuery}>
        {() =>
          route ? (
            <RouteOverview
              route={route}
              timeZone={timeZone}
              now={now}
              header={
                routes.length > 1 && (
                  <ChipRow options={routeOptions} value={route.id} onChange={setSelectedRouteId} />
                )
              }
              onRefresh={routesQuery.refetch}
            />
          ) : (
            <Screen variant="embedded" onRefresh={routesQuery.refetch}>
              <EmptyState icon={BusFront} title={t("empty.title")} message={t("empty.message")} />
            </Screen>
          )
        }
      </QueryView>
    </Screen>
  );
}
