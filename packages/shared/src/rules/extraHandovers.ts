import { sumBy, uniq } from "es-toolkit";

import type { ExtraHandover, Guest, GuestExtra, ScanOutcome } from "../schemas/checkIn.ts";
import { getInvalidReason } from "./entry.ts";

type GuestExtras = Pick<Guest, "extras" | "handovers">;
type ExtraSize = Pick<GuestExtra, "extraId" | "size">;

export interface HandoverLine extends GuestExtra {
  /** At most `qty`. */
  handedOverQty: number;
}

function filterByExtraSize<Item extends ExtraSize>(items: Item[], { extraId, size }: ExtraSize): Item[] {
  return items.filter((item) => item.extraId === extraId && item.size === size);
}

function getReceivedQty({ handovers }: GuestExtras, extraSize: ExtraSize): number {
  return Math.max(0, ...filterByExtraSize(handovers, extraSize).map(({ totalQty }) => totalQty));
}

/** The received units of a size that the booking no longer contains. */
function getSurplusQty(guest: GuestExtras, extraSize: ExtraSize): number {
  const bookedQty = sumBy(filterByExtraSize(guest.extras, extraSize), ({ qty }) => qty);
  return Math.max(0, getReceivedQty(guest, extraSize) - bookedQty);
}

function listLinesOfExtra(guest: GuestExtras, extraId: string | null): HandoverLine[] {
  const handovers = guest.handovers.filter((handover) => handover.extraId === extraId);
  const receivedSizes = uniq(handovers.map(({ size }) => size));
  let surplusQty = sumBy(receivedSizes, (size) => getSurplusQty(guest, { extraId, size }));

  return guest.extras
    .filter((extra) => extra.extraId === extraId)
    .map((extra) => {
      const receivedQty = Math.min(extra.qty, getReceivedQty(guest, extra));
      const exchangedQty = Math.min(extra.qty - receivedQty, surplusQty);
      surplusQty -= exchangedQty;
      return { ...extra, handedOverQty: receivedQty + exchangedQty };
    });
}

/** A unit that was received before the booking changed to another size counts for the new size. */
export function listHandoverLines(guest: GuestExtras): HandoverLine[] {
  const extraIds = uniq(guest.extras.map(({ extraId }) => extraId));
  return extraIds.flatMap((extraId) => listLinesOfExtra(guest, extraId));
}

/** The `totalQty` of the handover that completes `line`. */
export function getCompletingTotalQty(guest: GuestExtras, line: HandoverLine): number {
  return getReceivedQty(guest, line) + line.qty - line.handedOverQty;
}

/** The scans that recorded the last handover of `line`. Two offline phones can each have recorded it. */
export function listLastHandoverScanIds(guest: GuestExtras, line: HandoverLine): string[] {
  const exchangedHandover = guest.handovers.find(
    (handover) => handover.extraId === line.extraId && getSurplusQty(guest, handover) > 0
  );
  const extraSize = getReceivedQty(guest, line) > 0 ? line : (exchangedHandover ?? line);
  return filterByExtraSize(guest.handovers, extraSize)
    .filter(({ totalQty }) => totalQty === getReceivedQty(guest, extraSize))
    .map(({ scanId }) => scanId);
}

function countHandedOverUnits(guest: GuestExtras): number {
  return sumBy(listHandoverLines(guest), ({ handedOverQty }) => handedOverQty);
}

/** The handover rule of the server and of an offline phone. The result is `used` when it adds no unit. */
export function evaluateHandover(
  guest: Guest | undefined,
  handover: ExtraHandover & { scanId: string }
): ScanOutcome {
  if (!guest) return { result: "invalid", reason: "unknown_code" };
  const reason = getInvalidReason(guest);
  if (reason) return { result: "invalid", reason, guest };
  if (!guest.extras.some(({ extraId }) => extraId === handover.extraId)) {
    return { result: "invalid", reason: "extra_not_booked", guest };
  }

  const updatedGuest = { ...guest, handovers: [...guest.handovers, handover] };
  return countHandedOverUnits(updatedGuest) > countHandedOverUnits(guest)
    ? { result: "valid", guest: updatedGuest }
    : { result: "used", guest };
}
