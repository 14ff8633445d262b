import { z } from "zod";

import { publicProfileSchema } from "./accounts.ts";
import { danceRoleSchema } from "./danceRoles.ts";
import { createTextSchema, idSchema, searchQuerySchema } from "./fields.ts";

/** The query of `GET /events/:id/attendees`. A dancer of both roles matches every `danceRole`. */
export const attendeeQuerySchema = searchQuerySchema.extend({ danceRole: danceRoleSchema.optional() });
export type AttendeeQuery = z.infer<typeof attendeeQuerySchema>;

export const listedAttendeeSchema = publicProfileSchema.extend({ danceRole: danceRoleSchema.nullable() });
export type ListedAttendee = z.infer<typeof listedAttendeeSchema>;

export const connectionStates = ["requested", "accepted", "declined"] as const;

export const connectionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  state: z.enum(connectionStates)
});
export type Connection = z.infer<typeof connectionSchema>;

/** An item of `GET /events/:id/connections`. `peer` is the user at the other end. */
export const connectionListItemSchema = connectionSchema.extend({ peer: publicProfileSchema });
export type ConnectionListItem = z.infer<typeof connectionListItemSchema>;

/** The response of `GET /events/:id/attendees/:userId`. `connection` is the one with the requesting user. */
export const attendeeProfileSchema = publicProfileSchema.extend({ connection: connectionSchema.nullable() });
export type AttendeeProfile = z.infer<typeof attendeeProfileSchema>;

export const createConnectionRequestSchema = z.object({ toUserId: idSchema });
export type CreateConnectionRequest = z.infer<typeof createConnectionRequestSchema>;

/** The query of `DELETE /connections/:id`. `expectedState` is the state that the user saw. */
export const connectionPreconditionQuerySchema = z.object({
  expectedState: z.enum(connectionStates).optional()
});
export type ConnectionPrecondition = z.infer<typeof connectionPreconditionQuerySchema>;

export const answerConnectionRequestSchema = connectionPreconditionQuerySchema.extend({
  state: z.enum(["accepted", "declined"])
});
export type AnswerConnectionRequest = z.infer<typeof answerConnectionRequestSchema>;

/** The optional body of `PUT /me/blocks/:id`: the name under which the blocker knows the user. */
export const blockRequestSchema = z.object({ name: createTextSchema(100).optional() }).nullish();

/** An item of `GET /me/blocks`. A user who is not listed at a shared event has only the name that the blocker sent. */
export const blockedUserSchema = publicProfileSchema.omit({ city: true });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
