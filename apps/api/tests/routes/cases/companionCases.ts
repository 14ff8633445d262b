import { createCompanionFixture } from "../../bookings/salesFixtures.ts";
import { createEventFixture, requireData } from "../../support/harness.ts";
import { getSharedActors, ownerAndStaff } from "../support/actors.ts";
import { bookingCases } from "./bookingCases.ts";
import { bookingChangeCases } from "./bookingChangeCases.ts";

/** `booking` belongs to an unregistered companion, whom the actor `bookerName` has booked. */
async function createScenario(bookerName) {
  const actors = getSharedActors();
  const eventFixture = await createEventFixture({ collaborator: actors.assignedCollaborator });
  const { companionBooking } = await createCompanionFixture({ eventFixture, attendee: actors[bookerName] });
  return { ...actors, ...eventFixture, booking: companionBooking };
}

/** `owner` has claimed the `booking` that `otherAttendee` made. */
async function createClaimedScenario() {
  const scenario = await createScenario("otherAttendee");
  const { code } = await requireData(
    scenario.otherAttendee.post(`/bookings/${scenario.booking.id}/access-links`)
  );
  await requireData(scenario.owner.post("/me/booking-claims", { code }));
  return scenario;
}

const ownerCases = { ...bookingCases, ...bookingChangeCases };
const routes = [
  "GET /bookings/:id",
  "POST /bookings/:id/extras",
  "POST /bookings/:id/bus-seats",
  "POST /bookings/:id/cancellation-request"
];

export const companionCases = Object.fromEntries(
  routes.flatMap((route) => [
    [
      `${route} (companion)`,
      { ...ownerCases[route], allowed: ownerAndStaff, createScenario: () => createScenario("owner") }
    ],
    [`${route} (claimed companion)`, { ...ownerCases[route], createScenario: createClaimedScenario }]
  ])
);
