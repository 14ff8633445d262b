import { randomUUID } from "node:crypto";

import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { subDays, subHours } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedAnnouncements({ staff, clock, now, runningEvent, openEvent }: SeedContext) {
  const announcements = [
    {
      event: openEvent,
      ageHours: 120,
      title: "Live band confirmed",
      body: "A nine-piece son band plays the Saturday social. It's included in every pass."
    },
    {
      event: openEvent,
      ageHours: 3,
      title: "Your instalment is late",
      body: "Please pay it this week, or write to us and we'll find a new date.",
      audience: { filter: "overdue" },
      isEmailed: true
    },
    {
      event: runningEvent,
      ageHours: 26,
      title: "Check-in is open",
      body: "Find us in the hotel lobby with your QR code. Wristbands and T-shirts are waiting."
    },
    {
      event: runningEvent,
      ageHours: 2,
      title: "Tonight we dress in white",
      body: "Come to the social in white for the group photo and the big rueda."
    }
  ];
  for (const { event, ageHours, ...request } of announcements) {
    clock.setTime(subHours(now, ageHours));
    await requireData(staff.post(`/events/${event.id}/announcements`, request));
  }
}

export async function seedCashHandovers(context: SeedContext) {
  const { staff, collaborator, clock, now, runningEvent, openEvent } = context;
  const handovers = [
    { event: runningEvent, ageDays: 45, amountCents: 20_000, note: "After the Thursday class" },
    { event: runningEvent, ageDays: 4, amountCents: 10_000 },
    { event: openEvent, ageDays: 4, amountCents: 10_000, note: "At the school" }
  ];
  for (const { event, ageDays, ...handover } of handovers) {
    clock.setTime(subDays(now, ageDays));
    await requireData(
      staff.post(`/events/${event.id}/cash-accounts/${collaborator.id}/handovers`, {
        id: randomUUID(),
        ...handover
      })
    );
  }
}

/** Next year's edition, which still lacks its description. */
export async function seedDraftEvent({ staff, runningEvent }: SeedContext) {
  const draft = await requireData(
    staff.post<EventDetail>(`/events/${runningEvent.id}/duplicate`, {
      name: `${runningEvent.name} II`,
      startDate: addDaysToDate(runningEvent.startDate, 364)
    })
  );
  await requireData(staff.patch(`/events/${draft.id}`, { description: "" }));
}
