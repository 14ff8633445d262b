import { randomUUID } from "node:crypto";

import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";
import { subDays } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { UserClient } from "../client/UserClient.ts";
import { getSeededBooking, type SeedContext } from "./seedContext.ts";

export async function seedRooms({ staff, attendee, dancers, runningEvent }: SeedContext): Promise<void> {
  async function assignRoom(roomNumber: string, guest: UserClient, roommate?: UserClient) {
    const { id } = await getSeededBooking(guest, runningEvent);
    if (roommate) {
      const roommateBookingId = (await getSeededBooking(roommate, runningEvent)).id;
      await requireData(staff.put(`/bookings/${id}/roommate`, { roommateBookingId }));
    }
    await requireData(staff.put(`/bookings/${id}/room-number`, { roomNumber }));
  }

  await assignRoom("214", attendee, dancers.maria);
  await assignRoom("216", dancers.camille, dancers.theo);
  await assignRoom("218", dancers.annika, dancers.giulia);
  await assignRoom("305", dancers.jonas);
  await assignRoom("307", dancers.javier);
}

export async function seedTransfers({ dancers, openEvent }: SeedContext): Promise<void> {
  const { matteo: sender, theo: recipient } = dancers;
  const booking = await getSeededBooking(sender, openEvent);
  const offer = { id: randomUUID(), email: recipient.user.email };
  const transfer = await requireData(sender.post<Transfer>(`/bookings/${booking.id}/transfers`, offer));
  await requireData(recipient.patch(`/transfers/${transfer.id}`, { state: "accepted" }));
}

export async function seedWaitlist({ dancers, nearlyFullEvent, clock, now }: SeedContext): Promise<void> {
  const fullOption = nearlyFullEvent.roomOptions.find((option) => option.type === "single");
  for (const [index, dancer] of [dancers.annika, dancers.javier, dancers.giulia].entries()) {
    clock.setTime(subDays(now, 9 - 3 * index));
    await requireData(dancer.post(`/room-options/${fullOption?.id}/waitlist-entries`));
  }
}
