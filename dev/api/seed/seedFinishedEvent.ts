import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import { subDays } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { publishEvent } from "../client/publishEvent.ts";
import type { SeedContext } from "./seedContext.ts";

const PRICE_CENTS = 6_000;

/** An event that ended six days ago, so that its attendee list is still open. */
export async function seedFinishedEvent({ staff, attendee, dancers, runningEvent, clock, now }: SeedContext) {
  const { timeZone, whatsappNumber } = runningEvent;
  const startDate = getLocalDate(subDays(now, 7), timeZone);
  clock.setTime(subDays(now, 20));

  const event = await publishEvent(staff, {
    name: "Noches de Son",
    city: "Sevilla",
    description: "Two nights of son with a live septet.",
    timeZone,
    startDate,
    endDate: addDaysToDate(startDate, 1),
    lastDueDate: startDate,
    maxInstalments: 1,
    whatsappNumber,
    roomOptions: [{ type: "pass", priceCents: PRICE_CENTS, capacity: 40 }],
    extras: [],
    collaboratorIds: []
  });
  const [pass] = event.roomOptions;
  if (!pass) throw new Error(`event ${event.id} has no option`);

  for (const dancer of [attendee, dancers.maria, dancers.matteo, dancers.ines]) {
    const booking = await requireData(dancer.createBooking({ roomOptionId: pass.id }));
    await dancer.payByCard(booking.id, PRICE_CENTS);
  }
}
