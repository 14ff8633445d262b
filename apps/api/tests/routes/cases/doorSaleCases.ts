import { randomUUID } from "node:crypto";

import { requireData, startEvent } from "../../support/harness.ts";
import { createEventScenario } from "../support/actors.ts";
import { targetEvent } from "../support/requests.ts";

/** A running event at which `assignedCollaborator` also has the door duty. */
async function createSellerScenario() {
  const scenario = await createEventScenario();
  const { staff, event, assignedCollaborator } = scenario;
  await requireData(staff.put(`/events/${event.id}/crew/door/${assignedCollaborator.id}`));
  await startEvent(event);
  return scenario;
}

function buildSaleCase(buildBuyerFields) {
  return {
    allowed: ["assignedCollaborator"],
    createScenario: createSellerScenario,
    buildRequest: targetEvent((scenario) => ({
      id: randomUUID(),
      extras: [{ extraId: scenario.extra.id, size: "M", qty: 1 }],
      ...buildBuyerFields(scenario)
    }))
  };
}

export const doorSaleCases = {
  "POST /events/:id/door-sales": buildSaleCase(({ roomOption }) => ({
    name: "Rosa Vidal",
    roomOptionId: roomOption.id
  })),
  "POST /events/:id/door-extra-sales": buildSaleCase(({ booking }) => ({ bookingId: booking.id }))
};
