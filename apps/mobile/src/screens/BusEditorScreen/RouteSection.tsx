import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { BusTimeline } from "../../components/bus/BusTimeline";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { Section } from "../../components/ui/Section";
import { BroadcastSwitch } from "./BroadcastSwitch";

interface RouteSectionProps {
  route: BusRoute;
  timeZone: string;
  isEditable: boolean;
  onEditRoute: () => void;
  /** `stop` is undefined for a new stop. */
  onEditStop: (stop?: BusStop) => void;
}

export function RouteSection({ route, timeZone, isEditable, onEditRoute, onEditStop }: RouteSectionProps) {
  const { t } = useTranslation("bus");

  return (
    <Section
      title={route.name}
      trailing={
        isEditable && (
          <IconButton icon={Pencil} color="textMuted" label={t("editor.editRoute")} onPress={onEditRoute} />
        )
      }
    >
      <BroadcastSwitch route={route} />
      <ListGroup>
        <BusTimeline
          stops={route.stops}
          timeZone={timeZone}
          hasChevrons={isEditable}
          onPressStop={isEditable ? onEditStop : undefined}
        />
        {isEditable && (
          <Button variant="ghost" icon={Plus} label={t("editor.addStop")} onPress={() => onEditStop()} />
        )}
      </ListGroup>
    </Section>
  );
}
