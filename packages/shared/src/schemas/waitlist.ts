import { z } from "zod";

import { danceRoleSchema } from "./danceRoles.ts";
import { roomTypeSchema } from "./events.ts";
import { idSchema, instantSchema } from "./fields.ts";

export const WAITLIST_HOLD_HOURS = 24;

export const waitlistEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  eventId: idSchema,
  eventName: z.string(),
  timeZone: z.string(),
  roomOptionId: idSchema,
  roomType: roomTypeSchema,
  roomOptionName: z.string().nullable(),
  danceRole: danceRoleSchema.nullable(),
  /** Set while a bed is held for the user, who can then book the option although it reads as full. */
  heldUntil: instantSchema.nullable(),
  createdAt: instantSchema
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

/** `danceRole` is required when the event has a maximum imbalance. Otherwise the body can be omitted. */
export const joinWaitlistRequestSchema = z
  .object({ id: idSchema.optional(), danceRole: danceRoleSchema.optional() })
  .nullish();
export type JoinWaitlistRequest = NonNullable<z.infer<typeof joinWaitlistRequestSchema>>;

export const ownWaitlistEntrySchema = waitlistEntrySchema.extend({
  /** 1 for the next user to get a bed, 0 while one is held. */
  position: z.int()
});
export type OwnWaitlistEntry = z.infer<typeof ownWaitlistEntrySchema>;
