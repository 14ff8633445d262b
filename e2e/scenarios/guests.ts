import { requireData } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import type { AccessLink } from "@rueda/shared/schemas/bookingLinks";
import type { BookingListItem } from "@rueda/shared/schemas/bookingList";
import type { Event } from "@rueda/shared/schemas/events";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

const STUDENT_NAME = "Rocío Navarro";

/** A new link for a student of the seeded teacher. */
async function createStudentLink({ baseUrl }: UserClient) {
  const staff = await UserClient.signIn(baseUrl, testLogins.staff);
  const event = (await requireData(staff.get<Event[]>("/events?scope=open"))).find(
    ({ city }) => city === "Cádiz"
  );
  const [booking] = await requireData(
    staff.get<BookingListItem[]>(`/events/${event?.id}/bookings?query=${STUDENT_NAME}`)
  );
  const link = await requireData(staff.post<AccessLink>(`/bookings/${booking?.id}/access-links`));
  return { ...link, bookingId: booking?.id };
}

const attendeeScreen = {
  role: "collaborator",
  viewportHeight: 1800,
  path: async (client: UserClient) => `/bookings/${(await createStudentLink(client)).bookingId}`
} as const;

async function buildLinkPath(client: UserClient): Promise<string> {
  return `/b/${(await createStudentLink(client)).code}`;
}

export const scenarios: Scenario[] = [
  { name: "link", ...attendeeScreen },
  { name: "details", ...attendeeScreen, steps: (page) => pressButton(page, /Name and contact details/) },
  { name: "claim-signed-out", path: buildLinkPath },
  { name: "claim", role: "newcomer", path: buildLinkPath },
  {
    name: "claim-wrong-code",
    role: "newcomer",
    path: "/claim",
    async steps(page) {
      await fillField(page, "Code or link", "7K2M-9XQ4-AB3D-5FGH");
      await pressButton(page, "Continue");
    }
  }
];
