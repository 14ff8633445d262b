import type { BoardingOutcome } from "@rueda/shared/schemas/boarding";
import type { Event } from "@rueda/shared/schemas/events";
import Bus from "lucide-react-native/icons/bus";
import { useTranslation } from "react-i18next";

import { useBoardingUndo } from "../../hooks/boarding/useBoardingUndo";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScanDecision } from "../../store/checkIn/Checkpoint";
import { ScanResult, type DismissalProps } from "../checkIn/ScanResult";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

interface BoardingResultProps extends DismissalProps {
  event: Event;
  routeId: string;
  decision: ScanDecision<BoardingOutcome>;
}

export function BoardingResult({ event, routeId, decision, ...dismissalProps }: BoardingResultProps) {
  const { t } = useTranslation(["boarding", "entry"]);
  const { formatDayTime, formatTime } = useFormatters();
  const getUndoProps = useBoardingUndo({ eventId: event.id, routeId }, dismissalProps.onDismiss);

  const { result, reason, boardedAt, passenger, scanId, isOffline } = decision;
  const seats = passenger?.seats.filter((seat) => reason === "other_route" || seat.routeId === routeId) ?? [];

  function getExplanation(): string | undefined {
    // The list holds only passengers, so offline the code of a guest without a seat is unknown too.
    if (reason === "unknown_code" && isOffline) return t("notListed");
    if (reason === "other_route" || reason === "no_seat") return t(`reasons.${reason}`);
    if (reason) return t(`entry:reasons.${reason}`);
    if (result !== "used" || !boardedAt) return undefined;
    return t("boardedAt", { time: formatTime(boardedAt, event.timeZone) });
  }

  return (
    <ScanResult
      decision={decision}
      title={t(`results.${result}`)}
      explanation={getExplanation()}
      name={passenger?.name}
      undo={
        passenger && result === "valid"
          ? { label: t("undo.action"), prompt: getUndoProps(passenger, scanId) }
          : undefined
      }
      {...dismissalProps}
    >
      {seats.length > 0 && (
        <ListGroup>
          {seats.map(({ routeName, stop }) => (
            <ListRow
              key={stop.id}
              icon={Bus}
              title={routeName}
              subtitle={`${stop.name} · ${formatDayTime(stop.time, event.timeZone)}`}
            />
          ))}
        </ListGroup>
      )}
    </ScanResult>
  );
}
