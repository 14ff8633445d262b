import { z } from "zod";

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
  /** Set while a bed is held for the user, who can then book the option although it reads as full. */
  heldUntil: instantSchema.nullable(),
  createdAt: instantSchema
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

/** A request without a body is valid. */
export const joinWaitlistRequestSchema = z.object({ id: idSchema.optional() }).nullish();

export const ownWaitlistEntrySchema = waitlistEntrySchema.extend({
  /** 1 for the next user to get a bed, 0 while one is held. */
  position: z.int()
});
export type OwnWaitlistEntry = z.infer<typeof ownWaitlistEntrySchema>;
