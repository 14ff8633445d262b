import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Dashboard } from "@rueda/shared/schemas/reports";

import type { Dependencies } from "../../../dependencies.ts";
import { addCurrentPrice, listRoomOptions, requireEvent } from "../../events/index.ts";
import { listUnresolvedPaymentBookingIds } from "../../payments/index.ts";
import { countDanceRoles } from "../../waitlist/index.ts";
import {
  countSalesByRoomOption,
  listCodeSales,
  listSeatSales,
  sumBookings,
  sumOverdueCents
} from "../infrastructure/dashboardQueries.ts";
import { listDailySales } from "../infrastructure/listDailySales.ts";

export async function getDashboard({ database, clock }: Dependencies, eventId: string): Promise<Dashboard> {
  const event = await requireEvent(database, eventId);
  const today = getLocalDate(clock.now(), event.timeZone);
  const [totals, overdueCents, soldCounts, roomOptions, dailySales, unresolvedPaymentBookingIds] =
    await Promise.all([
      sumBookings(database, eventId, today),
      sumOverdueCents(database, eventId, today),
      countSalesByRoomOption(database, eventId),
      listRoomOptions(database, [eventId]),
      listDailySales(database, event),
      listUnresolvedPaymentBookingIds(database, eventId, clock.now())
    ]);
  const roomSales = roomOptions.map((option) => ({
    ...addCurrentPrice(option, event, clock.now()),
    soldCount: soldCounts.get(option.id) ?? 0
  }));
  const seatSales = await listSeatSales(database, eventId);
  const codeSales = await listCodeSales(database, eventId);
  return {
    ...totals,
    overdueCents,
    roomSales,
    seatSales,
    codeSales,
    roleCounts: event.asksDanceRole ? await countDanceRoles(database, eventId) : null,
    dailySales,
    unresolvedPaymentBookingIds,
    today
  };
}
