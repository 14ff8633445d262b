import { z } from "zod";

import { publicProfileSchema } from "./accounts.ts";
import { crewDuties, eventSchema, eventUserParamsSchema } from "./events.ts";

const crewDutySchema = z.enum(crewDuties);

/** An item of `GET /events/:id/crew`. A user with both duties appears twice. */
export const crewMemberSchema = z.object({ user: publicProfileSchema, duty: crewDutySchema });
export type CrewMember = z.infer<typeof crewMemberSchema>;

/** An item of `GET /me/crew-assignments`. */
export const crewAssignmentSchema = z.object({ event: eventSchema, duty: crewDutySchema });
export type CrewAssignment = z.infer<typeof crewAssignmentSchema>;

export const crewMemberParamsSchema = eventUserParamsSchema.extend({ duty: crewDutySchema });
