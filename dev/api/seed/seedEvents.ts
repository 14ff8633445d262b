import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { addWeeks, nextFriday, subDays } from "date-fns";

import { publishEvent } from "../client/publishEvent.ts";
import type { SeededAccounts } from "./seedAccounts.ts";

const TIME_ZONE = "Europe/Madrid";

const tShirt = { name: "Official T-shirt", priceCents: 2_000, sizes: ["S", "M", "L", "XL"], stock: 150 };
const busTicket = { name: "Return bus from Madrid", priceCents: 4_500, sizes: [], stock: 55 };
const galaDinner = { name: "Saturday gala dinner", priceCents: 3_500, sizes: [], stock: 80 };

export async function seedEvents({ staff, collaborators }: SeededAccounts, now: Date) {
  function getCommonFields(start: Date) {
    const startDate = getLocalDate(start, TIME_ZONE);
    return {
      timeZone: TIME_ZONE,
      startDate,
      endDate: addDaysToDate(startDate, 2),
      lastDueDate: addDaysToDate(startDate, -7),
      maxInstalments: 4,
      whatsappNumber: "+34 600 100 200",
      collaboratorIds: collaborators.map((collaborator) => collaborator.id)
    };
  }

  const runningEvent = await publishEvent(staff, {
    ...getCommonFields(subDays(now, 1)),
    name: "Salsa del Mar",
    city: "Benidorm",
    description:
      "Three days of Cuban salsa by the sea: workshops in three rooms, a beach rueda and socials until sunrise. Rooms include two nights with half board and the full pass.",
    roomOptions: [
      { type: "single", priceCents: 34_000, capacity: 6 },
      { type: "shared_double", priceCents: 24_000, capacity: 10 },
      { type: "pass", priceCents: 11_000, capacity: 20 }
    ],
    extras: [tShirt, busTicket]
  });

  const nearlyFullEvent = await publishEvent(staff, {
    ...getCommonFields(nextFriday(addWeeks(now, 8))),
    name: "Timba en la Sierra",
    city: "Granada",
    description:
      "A small weekend in a mountain farmhouse, with live percussion, son and rumba classes and long dinners. Rooms include two nights with full board.",
    roomOptions: [
      { type: "single", priceCents: 29_000, capacity: 2 },
      { type: "shared_double", priceCents: 21_000, capacity: 8 },
      { type: "pass", priceCents: 9_500, capacity: 12 }
    ],
    extras: [tShirt]
  });

  const openEvent = await publishEvent(staff, {
    ...getCommonFields(nextFriday(addWeeks(now, 18))),
    name: "Cádiz Salsa Weekend",
    city: "Cádiz",
    description:
      "Our biggest weekend of the year, in a seafront hotel: thirty workshops from beginner to advanced, a pool party, shows and two dance floors every night. Rooms include two nights with half board and the full pass.",
    roomOptions: [
      { type: "single", priceCents: 43_000, capacity: 20 },
      { type: "shared_double", priceCents: 28_000, capacity: 60 },
      { type: "pass", priceCents: 13_000, capacity: 100 }
    ],
    extras: [tShirt, busTicket, galaDinner]
  });

  return { runningEvent, nearlyFullEvent, openEvent };
}

export type SeededEvents = Awaited<ReturnType<typeof seedEvents>>;
