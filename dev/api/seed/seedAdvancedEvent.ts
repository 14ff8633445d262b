import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { buildSessionPeriod } from "@rueda/shared/rules/programme";
import type { CreateDiscountCodeRequest } from "@rueda/shared/schemas/discountCodes";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { ExtraRequest, RoomOptionRequest } from "@rueda/shared/schemas/inventoryRequests";
import type { UploadedPhoto } from "@rueda/shared/schemas/photos";
import { addWeeks, nextFriday } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { publishEvent } from "../client/publishEvent.ts";
import { renderPoster } from "./renderPoster.ts";
import type { SeedContext } from "./seedContext.ts";

const TIME_ZONE = "Europe/Madrid";

const extras: ExtraRequest[] = [
  { name: "Sunday night", priceCents: 5_500, sizes: [], stock: 30, requiresBed: true },
  {
    name: "Vest top",
    priceCents: 1_800,
    sizes: ["S", "M", "L"],
    stock: 0,
    sizeStocks: [
      { size: "S", stock: 12 },
      { size: "M", stock: 20 },
      { size: "L", stock: 0 }
    ]
  }
];

const sessions = [
  { dayIndex: 0, startTime: "23:00", endTime: "04:00", title: "Welcome social", room: "Terrace" },
  { dayIndex: 1, startTime: "11:00", endTime: "12:15", title: "Son for beginners", room: "Sala Levante" },
  { dayIndex: 1, startTime: "19:00", endTime: "21:00", title: "Sunset rueda", room: "Beach" },
  { dayIndex: 2, startTime: "12:00", endTime: "13:15", title: "Timba musicality", room: "Sala Levante" }
];

function buildRoomOptions(stepDate: string): RoomOptionRequest[] {
  return [
    {
      type: "shared_double",
      name: "Sea-view double",
      description: "Two nights with half board, and the full pass.",
      priceCents: 17_900,
      priceSteps: [{ startDate: stepDate, priceCents: 19_900 }],
      capacity: 40
    },
    { type: "shared_double", name: "Garden bungalow", bedsPerRoom: 4, priceCents: 14_900, capacity: 32 },
    {
      type: "pass",
      name: "Full pass",
      description: "Every workshop and both socials.",
      priceCents: 9_900,
      capacity: 60
    },
    {
      type: "pass",
      name: "Party pass",
      description: "Both socials.",
      priceCents: 4_500,
      priceSteps: [{ startDate: stepDate, priceCents: 5_500 }],
      capacity: 80
    },
    { type: "single", name: "Artists", saleStatus: "staff_only", priceCents: 0, capacity: 6 }
  ];
}

function buildCodes({ collaborators, roomOptions, lastDueDate }: EventDetail): CreateDiscountCodeRequest[] {
  const passIds = roomOptions.filter(({ type }) => type === "pass").map(({ id }) => id);
  return [
    { code: "NURIA10", percent: 10, collaboratorId: collaborators[0]?.id, commissionPercent: 5 },
    { code: "AMIGOS", amountCents: 1_000, maxUses: 20, expiryDate: lastDueDate, roomOptionIds: passIds },
    { code: "RADIO", percent: 20, isEnabled: false }
  ];
}

/** An event with a poster, named options, price steps, conditions and codes. */
export async function seedAdvancedEvent({ staff, collaborators, now }: SeedContext): Promise<void> {
  const startDate = getLocalDate(nextFriday(addWeeks(now, 30)), TIME_ZONE);
  const poster = await renderPoster("Son y Sol", "CONIL DE LA FRONTERA");
  const { photoUrl } = await requireData(staff.uploadFile<UploadedPhoto>("/photos", poster, "poster.jpg"));
  const event = await publishEvent(staff, {
    name: "Son y Sol",
    city: "Conil",
    venueAddress: "Hotel Las Dunas, Carril de la Fontanilla 12",
    description: "Son, timba and a rueda on the sand. See the hotel at https://rueda.test/hotel.",
    conditions:
      "Cancel up to 30 days before for a refund of all but €50.\nYou can transfer your booking at any time.",
    coverPhotoUrl: photoUrl,
    timeZone: TIME_ZONE,
    startDate,
    endDate: addDaysToDate(startDate, 2),
    lastDueDate: addDaysToDate(startDate, -14),
    maxInstalments: 3,
    minFirstPaymentCents: 5_000,
    whatsappNumber: "+34 600 100 200",
    roomOptions: buildRoomOptions(getLocalDate(addWeeks(now, 6), TIME_ZONE)),
    extras,
    collaboratorIds: collaborators.slice(-1).map(({ id }) => id)
  });

  for (const code of buildCodes(event))
    await requireData(staff.post(`/events/${event.id}/discount-codes`, code));
  for (const { dayIndex, title, room, ...times } of sessions) {
    const period = buildSessionPeriod({ ...times, date: addDaysToDate(startDate, dayIndex) }, TIME_ZONE);
    await requireData(staff.post(`/events/${event.id}/programme`, { title, room, ...period }));
  }
}
