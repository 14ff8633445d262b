import { evaluateScan } from "@rueda/shared/rules/entry";
import { evaluateHandover } from "@rueda/shared/rules/extraHandovers";
import type { ExtraHandover, ScanOutcome } from "@rueda/shared/schemas/checkIn";
import { compact } from "es-toolkit";

import { checkInApi, doorAccessRefused, guestsObserved } from "../../api/checkInApi";
import { selectGuests } from "./checkInSelectors";
import type { Checkpoint } from "./Checkpoint";

const { recordScan, recordExtraHandover } = checkInApi.endpoints;

/** Checks guests in, or with `handover` records that handover. */
export function createDoorCheckpoint(eventId: string, handover?: ExtraHandover): Checkpoint<ScanOutcome> {
  return {
    target: { eventId, handover },
    evaluateOffline(state, { id, tokenHash, scannedAt }) {
      const guests = selectGuests(state, eventId);
      if (!guests) return undefined;
      const guest = guests.find((candidate) => candidate.tokenHash === tokenHash);
      const outcome = handover
        ? evaluateHandover(guest, { ...handover, scanId: id })
        : evaluateScan(guest, scannedAt);
      return { outcome, bookingId: guest?.bookingId };
    },
    sendScan: (body) =>
      handover
        ? recordExtraHandover.initiate({ eventId, body: { ...body, handover } }, { track: false })
        : recordScan.initiate({ eventId, body }, { track: false }),
    createUpdateAction: ({ guest }) => guestsObserved(eventId, compact([guest])),
    createRefusalAction: () => doorAccessRefused(eventId)
  };
}
