import { randomUUID } from "node:crypto";

import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import { addHours, addMinutes, startOfHour } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

const stops = [
  {
    name: "Valencia Nord",
    lat: 39.4667,
    lng: -0.3773,
    passengerNames: ["Amparo Ferrer", "Vicent Soler", "Neus Martí"]
  },
  { name: "Gandía", lat: 38.9707, lng: -0.1811, passengerNames: ["Ximo Peris", "Rut Blasco"] }
];
const BOARDED_COUNT = 2;

function getPassId({ runningEvent }: SeedContext) {
  return runningEvent.roomOptions.find(({ type }) => type === "pass")?.id;
}

/** The passenger has a T-shirt to collect and a balance to pay at the door. */
async function bookPassenger(context: SeedContext, name: string, stopId: string): Promise<Booking> {
  const { collaborator, runningEvent } = context;
  const booking = await requireData(
    collaborator.post<Booking>("/bookings", {
      id: randomUUID(),
      attendee: { name },
      roomOptionId: getPassId(context),
      extras: [{ extraId: runningEvent.extras[0]?.id, size: "M", qty: 1 }],
      busStopIds: [stopId],
      instalmentCount: 1,
      method: "cash"
    })
  );
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));
  return booking;
}

async function seedBoarding(context: SeedContext): Promise<void> {
  const { staff, runningEvent, now } = context;
  const routeFields = { name: "Bus from Valencia", seatCount: 20, priceCents: 1_500 };
  const route = await requireData(staff.post<BusRoute>(`/events/${runningEvent.id}/bus-routes`, routeFields));

  const bookings: Booking[] = [];
  for (const [index, { passengerNames, ...stopFields }] of stops.entries()) {
    const time = addMinutes(addHours(startOfHour(now), 2), index * 50);
    const stop = await requireData(
      staff.post<BusStop>(`/bus-routes/${route.id}/stops`, { ...stopFields, time })
    );
    for (const name of passengerNames) bookings.push(await bookPassenger(context, name, stop.id));
  }
  for (const { qrToken } of bookings.slice(0, BOARDED_COUNT)) {
    await requireData(staff.post(`/bus-routes/${route.id}/boardings`, { id: randomUUID(), qrToken }));
  }
}

async function seedDoorSale(context: SeedContext): Promise<void> {
  const { staff, collaborator, runningEvent } = context;
  const sale = { id: randomUUID(), name: "Rosa Vidal", roomOptionId: getPassId(context), extras: [] };
  await requireData(staff.put(`/events/${runningEvent.id}/crew/door/${collaborator.id}`));
  await requireData(collaborator.post(`/events/${runningEvent.id}/door-sales`, sale));
}

/** Gives the running event a partly boarded bus with the collaborator's students, and one door sale. */
export async function seedDoorAndBoarding(context: SeedContext): Promise<void> {
  await seedBoarding(context);
  await seedDoorSale(context);
}
