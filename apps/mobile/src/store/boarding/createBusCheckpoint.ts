import { evaluateBoarding } from "@rueda/shared/rules/boarding";
import type { BoardingOutcome } from "@rueda/shared/schemas/boarding";
import { compact } from "es-toolkit";

import { boardingApi, busAccessRefused, passengersObserved, type RouteKey } from "../../api/boardingApi";
import type { Checkpoint } from "../checkIn/Checkpoint";
import { selectPassengers } from "./boardingSelectors";

export function createBusCheckpoint({ eventId, routeId }: RouteKey): Checkpoint<BoardingOutcome> {
  return {
    target: { eventId, routeId },
    evaluateOffline(state, scan) {
      const passengers = selectPassengers(state, eventId);
      if (!passengers) return undefined;
      const passenger = passengers.find(({ tokenHash }) => tokenHash === scan.tokenHash);
      return { outcome: evaluateBoarding(passenger, { ...scan, routeId }), bookingId: passenger?.bookingId };
    },
    sendScan: (body) => boardingApi.endpoints.recordBoarding.initiate({ routeId, body }, { track: false }),
    createUpdateAction: ({ passenger }) => passengersObserved(eventId, compact([passenger])),
    createRefusalAction: () => busAccessRefused(eventId)
  };
}
