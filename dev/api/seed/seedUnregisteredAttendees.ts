import { randomUUID } from "node:crypto";

import type { Booking } from "@rueda/shared/schemas/bookings";
import { subDays } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { UserClient } from "../client/UserClient.ts";
import type { SeedContext } from "./seedContext.ts";

const students = [
  { name: "Rocío Navarro", phone: "+34600300101", email: "rocio@rueda.test", hasPaid: true },
  { name: "Dani Ortega", phone: "+34600300102", hasPaid: true },
  { name: "Paula Serrano", phone: "+34600300103", hasPaid: true },
  { name: "Iker Etxeberria", phone: "+34600300104", hasPaid: false },
  { name: "Maite Lozano", hasPaid: false }
];

function getFirstInstalmentCents({ instalments, totalCents }: Booking): number {
  return instalments[0]?.amountCents ?? totalCents;
}

async function seedTeacherGroup(teacher: UserClient, roomOptionId: string): Promise<void> {
  for (const { hasPaid, ...attendee } of students) {
    const booking = await requireData(
      teacher.createBooking({ roomOptionId, method: "cash", instalmentCount: 3, attendee })
    );
    if (!hasPaid) continue;
    await requireData(
      teacher.createCashPayment(booking.id, { amountCents: getFirstInstalmentCents(booking) })
    );
  }
}

async function seedCouple(baseUrl: string, roomOptionId: string): Promise<void> {
  const booker = await UserClient.signUp(baseUrl, { name: "Carmen Vidal", email: "carmen@rueda.test" });
  const companion = { id: randomUUID(), name: "Andrés Molina", roomOptionId, extras: [] };
  const booking = await requireData(
    booker.createBooking({ roomOptionId, instalmentCount: 3, companions: [companion] })
  );
  for (const { id } of [booking, companion]) await booker.payByCard(id, getFirstInstalmentCents(booking));
}

export async function seedUnregisteredAttendees({
  collaborator,
  openEvent,
  clock,
  now
}: SeedContext): Promise<void> {
  const sharedOption = openEvent.roomOptions.find((option) => option.type === "shared_double");
  if (!sharedOption) throw new Error(`event "${openEvent.name}" has no shared_double option`);

  clock.setTime(subDays(now, 10));
  await seedTeacherGroup(collaborator, sharedOption.id);
  await seedCouple(collaborator.baseUrl, sharedOption.id);
}
