import type { DoorActivity, ScanConflict } from "@rueda/shared/schemas/checkIn";
import type { PageQuery } from "@rueda/shared/schemas/fields";

import type { Executor } from "../../../database/connection.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listScannedGuests } from "../infrastructure/guestRepository.ts";
import { countConflicts, listConflictingScans, listLatestScans } from "../infrastructure/scanRepository.ts";
import type { ScanRow } from "../infrastructure/tables.ts";

/** More scans than all doors together record between two polls of a scanner. */
const ACTIVITY_SCAN_COUNT = 50;

export async function loadDoorActivity(
  executor: Executor,
  eventId: string,
  scans: ScanRow[]
): Promise<DoorActivity> {
  return {
    guests: await listScannedGuests(executor, scans),
    conflictCount: await countConflicts(executor, eventId)
  };
}

/** Lets a scanner follow the other doors without downloading the guest list again. */
export async function getDoorActivity({ database }: Dependencies, eventId: string): Promise<DoorActivity> {
  return loadDoorActivity(database, eventId, await listLatestScans(database, eventId, ACTIVITY_SCAN_COUNT));
}

export async function listScanConflicts(
  { database }: Dependencies,
  { eventId, ...page }: PageQuery & { eventId: string }
): Promise<Page<ScanConflict>> {
  const { data: scans, nextCursor } = await listConflictingScans(database, eventId, page);
  const guests = await listScannedGuests(database, scans);
  const data = scans.map((scan): ScanConflict => {
    const guest = guests.find(({ bookingId }) => bookingId === scan.bookingId) ?? null;
    const isCodeReplaced = guest !== null && guest.tokenHash !== scan.tokenHash;
    return {
      ...scan,
      reason: scan.reason ?? "duplicate",
      isCodeReplaced,
      guest: isCodeReplaced ? { ...guest, name: scan.previousHolderName ?? "" } : guest
    };
  });
  return { data, nextCursor };
}
