import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BusTimeline } from "../../components/bus/BusTimeline";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { Section } from "../../components/ui/Section";
import { BroadcastSwitch } from "./BroadcastSwitch";
import { RouteSheet } from "./RouteSheet";
import { StopSheet } from "./StopSheet";

type OpenSheet = { kind: "route" } | { kind: "stop"; stop?: BusStop };

interface RouteSectionProps {
  event: Event;
  route: BusRoute;
  isEditable: boolean;
}

export function RouteSection({ event, route, isEditable }: RouteSectionProps) {
  const { t } = useTranslation("bus");
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const openStopSheet = (stop?: BusStop) => setOpenSheet({ kind: "stop", stop });
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section
      title={route.name}
      trailing={
        isEditable && (
          <IconButton
            icon={Pencil}
            color="textMuted"
            label={t("editor.editRoute")}
            onPress={() => setOpenSheet({ kind: "route" })}
          />
        )
      }
    >
      <BroadcastSwitch route={route} />
      <ListGroup>
        <BusTimeline
          stops={route.stops}
          timeZone={event.timeZone}
          hasChevrons={isEditable}
          onPressStop={isEditable ? openStopSheet : undefined}
        />
        {isEditable && (
          <Button variant="ghost" icon={Plus} label={t("editor.addStop")} onPress={() => openStopSheet()} />
        )}
      </ListGroup>
      {openSheet?.kind === "route" && <RouteSheet eventId={event.id} route={route} onClose={closeSheet} />}
      {openSheet?.kind === "stop" && (
        <StopSheet event={event} route={route} stop={openSheet.stop} onClose={closeSheet} />
      )}
    </Section>
  );
}
