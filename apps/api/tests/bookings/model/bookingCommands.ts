// The commands that create a booking or give it to its attendee. They work like those of seasonCommands.ts.
import { randomUUID } from "node:crypto";

import { addMonthsToDate } from "@rueda/shared/rules/eventTime";

import { requireData } from "../../support/harness.ts";
import { buildCompanion } from "../salesFixtures.ts";
import { ModelBooking } from "./seasonModel.ts";
import { assertOutcome, loadView } from "./staleViews.ts";

async function placeOrder(step, booker, { attendee, companions = [] } = {}) {
  const { model, roomOption, count, hasCode } = step;
  const ids = [randomUUID(), ...companions.map(({ id }) => id)];
  const fitsPlan = addMonthsToDate(model.today, count - 1) <= model.event.lastDueDate;
  const response = booker.createBooking({
    id: ids[0],
    roomOptionId: roomOption.id,
    instalmentCount: fitsPlan ? count : 1,
    discountCode: hasCode ? "SALSA" : undefined,
    attendee,
    companions
  });
  const isAllowed =
    (attendee || !model.hasActiveBooking(booker)) &&
    model.countFreeBeds(roomOption) >= ids.length &&
    (!hasCode || model.remainingCodeUses >= ids.length);
  if (!(await assertOutcome(step, isAllowed, response))) return;

  for (const [index, id] of ids.entries()) {
    const isAttendeeRegistered = index === 0 && !attendee;
    const booking = new ModelBooking({
      id,
      owner: booker,
      userId: isAttendeeRegistered ? booker.id : (await booker.getBooking(id)).userId,
      roomOption,
      roomPrices: { [roomOption.id]: model.getCurrentPrice(roomOption) },
      hasCode,
      isAttendeeRegistered,
      canExpire: !attendee
    });
    model.bookings.push(booking);
    for (const clientIndex of [0, 1]) await loadView({ booking, clientIndex });
  }
}

export function createBooking(step) {
  return placeOrder(step, step.user);
}

export function bookWithCompanion(step) {
  return placeOrder(step, step.user, { companions: [buildCompanion(step.roomOption)] });
}

export function bookStudent(step) {
  return placeOrder(step, step.collaborator, { attendee: { name: "Marta Ruiz" } });
}

export async function claimBooking(step) {
  const { model, booking, user } = step;
  if (booking.isAttendeeRegistered || booking.closedStatus) return;
  const { code } = await requireData(booking.owner.post(`/bookings/${booking.id}/access-links`));
  const response = user.post("/me/booking-claims", { code });
  if (!(await assertOutcome(step, !model.hasActiveBooking(user), response))) return;
  Object.assign(booking, {
    owner: user,
    userId: user.id,
    isAttendeeRegistered: true,
    revision: booking.revision + 1
  });
}
