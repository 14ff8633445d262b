import type { Passenger } from "@rueda/shared/schemas/boarding";
import type { Event } from "@rueda/shared/schemas/events";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BoardingResult } from "../../components/boarding/BoardingResult";
import { BoardingStatus } from "../../components/boarding/BoardingStatus";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { QueryList } from "../../components/ui/query/QueryList";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useBoardingUndo } from "../../hooks/boarding/useBoardingUndo";
import { usePassengersQuery } from "../../hooks/boarding/usePassengersQuery";
import { useScanSubmission } from "../../hooks/checkIn/useScanSubmission";
import { useToast } from "../../hooks/useToast";
import { createBusCheckpoint } from "../../store/boarding/createBusCheckpoint";
import { buildPassengerItems, type PassengerFilter, type PassengerItem } from "./buildPassengerItems";
import { PassengerRow } from "./PassengerRow";

interface PassengerListProps {
  event: Event;
  routeId: string;
  /** Rendered above the count. */
  children: ReactNode;
}

export function PassengerList({ event, routeId, children }: PassengerListProps) {
  const { t } = useTranslation(["boarding", "common"]);
  const { showError } = useToast();
  const routeKey = { eventId: event.id, routeId };
  const passengersQuery = usePassengersQuery(event.id);
  const { decision, submitCredential, dismissDecision } = useScanSubmission(createBusCheckpoint(routeKey));
  const getUndoProps = useBoardingUndo(routeKey);
  const [filter, setFilter] = useState<PassengerFilter>("all");
  const [undoTarget, setUndoTarget] = useState<{ passenger: Passenger; boardingId: string }>();

  const items = buildPassengerItems(passengersQuery.data ?? [], routeId, filter);
  const missingCount = items.filter(({ seat }) => !seat.boarding).length;

  async function toggleBoarding({ passenger, seat }: PassengerItem) {
    const { bookingId, tokenHash } = passenger;
    if (seat.boarding) setUndoTarget({ passenger, boardingId: seat.boarding.id });
    else await submitCredential({ bookingId, tokenHash }).catch(showError);
  }

  return (
    <>
      <QueryList
        query={{ ...passengersQuery, data: items, currentData: items }}
        header={
          <>
            {children}
            <BoardingStatus {...routeKey} />
            <SegmentedControl<PassengerFilter>
              options={[
                { value: "all", label: t("filters.all") },
                { value: "missing", label: t("filters.missing"), count: missingCount }
              ]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        separator="divider"
        getKey={({ passenger }) => passenger.bookingId}
        renderItem={(item) => (
          <PassengerRow item={item} timeZone={event.timeZone} onPress={() => toggleBoarding(item)} />
        )}
        empty={{ icon: CircleCheck, tone: "success", title: t("complete"), message: t("completeHint") }}
      />
      {undoTarget && (
        <ConfirmSheet
          isVisible
          isDestructive
          onClose={() => setUndoTarget(undefined)}
          {...getUndoProps(undoTarget.passenger, undoTarget.boardingId)}
        />
      )}
      {decision?.result === "invalid" && (
        <BoardingResult
          event={event}
          routeId={routeId}
          decision={decision}
          dismissLabel={t("common:actions.done")}
          onDismiss={dismissDecision}
        />
      )}
    </>
  );
}
