import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { BusTimeline } from "../../components/bus/BusTimeline";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { Row } from "../../components/ui/Row";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { BroadcastSwitch } from "./BroadcastSwitch";
import { RouteMenu } from "./RouteMenu";

interface RouteSectionProps {
  event: Event;
  route: BusRoute;
  isEditable: boolean;
  onEditRoute: () => void;
  onCreateReturnRoute: () => void;
  /** `stop` is undefined for a new stop. */
  onEditStop: (stop?: BusStop) => void;
}

export function RouteSection({
  event,
  route,
  isEditable,
  onEditRoute,
  onCreateReturnRoute,
  onEditStop
}: RouteSectionProps) {
  const { t } = useTranslation("bus");
  const { formatPrice } = useFormatters();
  const { seatCount, booked, priceCents } = route;
  const salesText =
    seatCount === null
      ? t("editor.freeShuttle")
      : t("editor.sales", { booked, seatCount, price: formatPrice(priceCents) });

  return (
    <Section
      title={route.name}
      description={isEditable ? salesText : undefined}
      trailing={
        isEditable && (
          <Row gap="none">
            <IconButton icon={Pencil} color="textMuted" label={t("editor.editRoute")} onPress={onEditRoute} />
            {route.stops.length > 0 && (
              <RouteMenu event={event} route={route} onCreateReturnRoute={onCreateReturnRoute} />
            )}
          </Row>
        )
      }
    >
      <BroadcastSwitch route={route} />
      <ListGroup>
        <BusTimeline
          stops={route.stops}
          timeZone={event.timeZone}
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
