import { randomUUID } from "node:crypto";

import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { getNextPaymentCents } from "@rueda/shared/rules/nextPayment";
import { subDays } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { UserClient } from "../client/UserClient.ts";
import type { SeedContext } from "./seedContext.ts";

/** Runs before any payment, so that every receipt has the address. The IBAN is the registry's example for Spain. */
export async function seedOrganiserSettings({ staff }: SeedContext): Promise<void> {
  await requireData(
    staff.patch("/organiser-settings", {
      accountHolder: "Rueda Eventos SL",
      iban: "ES91 2100 0418 4502 0005 1332",
      bizumPhone: "600 10 02 00",
      address: "Calle Ancha 4\n11001 Cádiz",
      vatPercent: 10
    })
  );
}

const sales = [
  { name: "Nuria Campos", email: "nuria.campos@rueda.test", method: "bank_transfer", hasArrived: true },
  { name: "Pau Ferrer", email: "pau.ferrer@rueda.test", method: "bizum", hasArrived: true },
  { name: "Irene Salas", email: "irene.salas@rueda.test", method: "bank_transfer", hasArrived: false }
] as const;

/** A transfer and a Bizum that staff have recorded, and a transfer that its dancer has only reported. */
export async function seedBankPayments({ staff, openEvent, clock, now }: SeedContext): Promise<void> {
  const pass = openEvent.roomOptions.find((option) => option.type === "pass");
  if (!pass) throw new Error(`event "${openEvent.name}" has no option of type pass`);
  clock.setTime(subDays(now, 1));
  const receivedDate = getLocalDate(clock.now(), openEvent.timeZone);

  for (const { method, hasArrived, ...profile } of sales) {
    const dancer = await UserClient.signUp(staff.baseUrl, profile);
    const booking = await requireData(
      dancer.createBooking({ roomOptionId: pass.id, method, instalmentCount: 2 })
    );
    const payment = { id: randomUUID(), amountCents: getNextPaymentCents(booking), method, receivedDate };
    await requireData(
      hasArrived
        ? staff.post(`/bookings/${booking.id}/bank-payments`, payment)
        : dancer.post(`/bookings/${booking.id}/payment-report`)
    );
  }
}
