import { randomUUID } from "node:crypto";

import { hashQrToken } from "@rueda/shared/rules/entry";
import { subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { getSeededBooking, type SeedContext } from "./seedContext.ts";

/** Gives the running event a crew, six check-ins and one duplicate from a phone that was offline. */
export async function seedEntry({ staff, runningEvent, dancers, clock, now }: SeedContext): Promise<void> {
  const { elodie: doorCrew, lukas: busCrew, maria, camille, theo, jonas, giulia, matteo } = dancers;
  const eventPath = `/events/${runningEvent.id}`;
  await requireData(staff.put(`${eventPath}/crew/door/${doorCrew.id}`));
  await requireData(staff.put(`${eventPath}/crew/bus/${busCrew.id}`));

  for (const [index, dancer] of [maria, camille, theo, jonas, giulia, matteo].entries()) {
    clock.setTime(subMinutes(now, 180 - index * 17));
    const { qrToken } = await getSeededBooking(dancer, runningEvent);
    await requireData(staff.post(`${eventPath}/scans`, { id: randomUUID(), qrToken }));
  }

  clock.setTime(now);
  const { id: bookingId, qrToken } = await getSeededBooking(matteo, runningEvent);
  const duplicateScan = {
    id: randomUUID(),
    bookingId,
    tokenHash: hashQrToken(qrToken),
    scannedAt: subMinutes(now, 40)
  };
  await requireData(doorCrew.post(`${eventPath}/offline-scans`, { sentAt: now, scans: [duplicateScan] }));
}
