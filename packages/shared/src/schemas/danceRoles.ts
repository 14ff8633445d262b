import { z } from "zod";

import { expectedVersionField } from "./preconditions.ts";

export const danceRoles = ["leader", "follower", "both"] as const;
export const danceRoleSchema = z.enum(danceRoles);
export type DanceRole = z.infer<typeof danceRoleSchema>;

/** The body of `PUT /bookings/:id/dance-role`. `expectedVersion` is the booking's. */
export const danceRoleRequestSchema = z.object({ danceRole: danceRoleSchema, ...expectedVersionField });
export type DanceRoleRequest = z.infer<typeof danceRoleRequestSchema>;
