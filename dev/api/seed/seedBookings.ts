import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import type { EventDetail, RoomType } from "@rueda/shared/schemas/events";
import { addMonths, min, subDays } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { UserClient } from "../client/UserClient.ts";
import type { SeedContext } from "./seedContext.ts";

interface Sale {
  dancer: UserClient;
  roomType: RoomType;
  ageDays: number;
  roommate?: UserClient;
  shirtSize?: string;
  method?: PaymentMethod;
  instalmentCount?: number;
  /** The default pays every instalment. */
  paidCount?: number;
}

async function seedSale({ now, clock, collaborator }: SeedContext, event: EventDetail, sale: Sale) {
  const { dancer, method = "card", instalmentCount = 1, shirtSize } = sale;
  const roomOption = event.roomOptions.find((option) => option.type === sale.roomType);
  const [tShirt] = event.extras;
  if (!roomOption || !tShirt)
    throw new Error(`event "${event.name}" lacks roomType ${sale.roomType} or an extra`);

  const bookedAt = subDays(now, sale.ageDays);
  clock.setTime(bookedAt);
  const booking = await requireData(
    dancer.createBooking({
      roomOptionId: roomOption.id,
      roommateName: sale.roommate?.user.name,
      extras: shirtSize ? [{ extraId: tShirt.id, size: shirtSize, qty: 1 }] : [],
      instalmentCount,
      method,
      collaboratorId: collaborator.id
    })
  );

  for (const { index, amountCents } of booking.instalments.slice(0, sale.paidCount)) {
    clock.setTime(min([addMonths(bookedAt, index), now]));
    if (method === "card") await dancer.payByCard(booking.id, amountCents);
    else await requireData(collaborator.createCashPayment(booking.id, { amountCents }));
  }
  return booking;
}

export async function seedBookings(context: SeedContext): Promise<void> {
  const { attendee, staff, runningEvent, nearlyFullEvent, openEvent, clock, now } = context;
  const { maria, javier, camille, theo, jonas, annika, giulia, matteo, ines, alvaro, elodie, lukas } =
    context.dancers;

  const runningSales: Sale[] = [
    {
      dancer: attendee,
      roomType: "shared_double",
      ageDays: 80,
      roommate: maria,
      shirtSize: "M",
      instalmentCount: 3
    },
    {
      dancer: maria,
      roomType: "shared_double",
      ageDays: 79,
      roommate: attendee,
      method: "cash",
      instalmentCount: 2
    },
    { dancer: camille, roomType: "shared_double", ageDays: 72, roommate: theo, shirtSize: "S" },
    { dancer: theo, roomType: "shared_double", ageDays: 72, roommate: camille },
    { dancer: jonas, roomType: "single", ageDays: 60, shirtSize: "XL", instalmentCount: 2 },
    {
      dancer: javier,
      roomType: "single",
      ageDays: 51,
      method: "cash",
      shirtSize: "L",
      instalmentCount: 2,
      paidCount: 1
    },
    { dancer: annika, roomType: "shared_double", ageDays: 44 },
    { dancer: giulia, roomType: "shared_double", ageDays: 30, shirtSize: "M" },
    { dancer: matteo, roomType: "pass", ageDays: 21 },
    { dancer: ines, roomType: "single", ageDays: 14 },
    { dancer: alvaro, roomType: "pass", ageDays: 6, method: "cash" }
  ];
  for (const sale of runningSales) await seedSale(context, runningEvent, sale);

  await seedSale(context, nearlyFullEvent, { dancer: elodie, roomType: "single", ageDays: 20 });
  await seedSale(context, nearlyFullEvent, { dancer: lukas, roomType: "single", ageDays: 12 });
  await seedSale(context, nearlyFullEvent, { dancer: ines, roomType: "shared_double", ageDays: 5 });

  const firstOfThreePaid = { instalmentCount: 3, paidCount: 1 };
  const openSales: Sale[] = [
    { dancer: javier, roomType: "single", ageDays: 40, method: "cash", ...firstOfThreePaid },
    {
      dancer: camille,
      roomType: "shared_double",
      ageDays: 36,
      roommate: elodie,
      instalmentCount: 4,
      paidCount: 2
    },
    { dancer: elodie, roomType: "shared_double", ageDays: 35, roommate: camille, shirtSize: "S" },
    { dancer: attendee, roomType: "single", ageDays: 28, shirtSize: "M", ...firstOfThreePaid },
    {
      dancer: maria,
      roomType: "shared_double",
      ageDays: 19,
      method: "cash",
      shirtSize: "M",
      ...firstOfThreePaid
    },
    { dancer: giulia, roomType: "shared_double", ageDays: 12, ...firstOfThreePaid },
    { dancer: matteo, roomType: "pass", ageDays: 8, shirtSize: "L" },
    {
      dancer: alvaro,
      roomType: "shared_double",
      ageDays: 2,
      method: "cash",
      instalmentCount: 3,
      paidCount: 0
    }
  ];
  for (const sale of openSales) await seedSale(context, openEvent, sale);

  const cancelled = await seedSale(context, openEvent, { dancer: lukas, roomType: "pass", ageDays: 24 });
  const awaitingApproval = await seedSale(context, openEvent, {
    dancer: jonas,
    roomType: "single",
    ageDays: 15,
    ...firstOfThreePaid
  });
  clock.setTime(subDays(now, 1));
  await requireData(jonas.post(`/bookings/${awaitingApproval.id}/cancellation-request`));
  await requireData(lukas.post(`/bookings/${cancelled.id}/cancellation-request`));
  await requireData(staff.post(`/bookings/${cancelled.id}/cancellation-approval`));
}
