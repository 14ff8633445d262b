import BusFront from "lucide-react-native/icons/bus-front";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useLiveBusRoutes } from "../../hooks/bus/useLiveBusRoutes";
import { useSheet } from "../../hooks/sheets/useSheet";
import { RouteSection } from "./RouteSection";
import { RouteSheet } from "./RouteSheet";

/** Staff edit routes and broadcast. Bus crew only broadcast. */
export function BusEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("bus");
  const isEditable = useCurrentUser().role === "staff";
  const eventQuery = useGetEventQuery(eventId);
  const routesQuery = useLiveBusRoutes(eventId);
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const event = eventQuery.currentData;

  return (
    <Screen
      title={t("editor.title")}
      onRefresh={routesQuery.refetch}
      footer={isEditable && <Button icon={Plus} label={t("editor.addRoute")} onPress={openSheet} />}
    >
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
                <RouteSection key={route.id} event={event} route={route} isEditable={isEditable} />
              ))
            )
          }
        </QueryView>
      ) : (
        <QueryFallback query={eventQuery} />
      )}
      {sheetProps.isVisible && <RouteSheet eventId={eventId} onClose={closeSheet} />}
    </Screen>
  );
}
