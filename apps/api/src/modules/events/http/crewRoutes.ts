import { crewAssignmentSchema, crewMemberParamsSchema, crewMemberSchema } from "@rueda/shared/schemas/crew";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { listCrewAssignments, removeCrewMember } from "../application/crew.ts";
import { assignDuty } from "../application/eventDuties.ts";
import { listCrewMembers } from "../infrastructure/crewRepository.ts";

const memberOptions = {
  config: staffAccess,
  schema: { params: crewMemberParamsSchema, response: emptyResponse }
};

export function registerCrewRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/me/crew-assignments",
    { schema: { response: buildResponseSchema(crewAssignmentSchema.array()) } },
    async ({ user }) => ({ data: await listCrewAssignments(dependencies, user.id) })
  );

  app.get(
    "/events/:id/crew",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(crewMemberSchema.array()) }
    },
    async ({ params }) => ({ data: await listCrewMembers(dependencies.database, params.id) })
  );

  app.put("/events/:id/crew/:duty/:userId", memberOptions, async ({ params: { id, userId, duty } }) => {
    await assignDuty(dependencies, { eventId: id, userId, duty });
    return { data: null };
  });

  app.delete("/events/:id/crew/:duty/:userId", memberOptions, async ({ params: { id, userId, duty } }) => {
    await removeCrewMember(dependencies, { eventId: id, userId, duty });
    return { data: null };
  });
}
