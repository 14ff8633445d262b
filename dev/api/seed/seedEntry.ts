import { randomUUID } from "node:crypto";

import { hashQrToken } from "@rueda/shared/rules/entry";
import { crewDuties } from "@rueda/shared/schemas/events";
import { subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { UserClient } from "../client/UserClient.ts";
import { testLogins } from "../testLogins.ts";
import { getSeededBooking, type SeedContext } from "./seedContext.ts";

/** Gives the running event a crew, six check-ins and one duplicate from a phone that was offline. */
export async function seedEntry({ staff, runningEvent, dancers, clock, now }: SeedContext): Promise<void> {
  const { maria, camille, theo, jonas, giulia, matteo } = dancers;
  const eventPath = `/events/${runningEvent.id}`;
  const crew = await UserClient.signUp(staff.baseUrl, {
    name: "Dani Ortega",
    city: "Alicante",
    language: "en",
    email: testLogins.crew
  });
  for (const duty of crewDuties) await requireData(staff.put(`${eventPath}/crew/${duty}/${crew.id}`));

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
  await requireData(crew.post(`${eventPath}/offline-scans`, { sentAt: now, scans: [duplicateScan] }));
}
