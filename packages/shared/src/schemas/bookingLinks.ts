import { z } from "zod";

import { attendeeDetailsSchema } from "./accounts.ts";
import { acceptedConditionsField, bookingSchema } from "./bookings.ts";
import { createTextSchema, instantSchema, languageSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

/** The response of `GET /bookings/:id/attendee`. */
export const unregisteredAttendeeSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  city: z.string().nullable(),
  language: languageSchema,
  /** Null while the booking has no access link. */
  linkCreatedAt: instantSchema.nullable(),
  /** The booking's version. */
  version: z.int()
});
export type UnregisteredAttendee = z.infer<typeof unregisteredAttendeeSchema>;

export const updateAttendeeRequestSchema = attendeeDetailsSchema.partial().extend(expectedVersionField);
export type UpdateAttendeeRequest = z.infer<typeof updateAttendeeRequestSchema>;

/** The response of `POST /bookings/:id/access-links`. The server stores only a hash of `code`. */
export const accessLinkSchema = z.object({ url: z.string(), code: z.string() });
export type AccessLink = z.infer<typeof accessLinkSchema>;

/** `code` is an access link's code as typed, or its whole URL. */
export const claimPreviewRequestSchema = z.object({ code: createTextSchema(500).min(1) });

export const claimPreviewSchema = bookingSchema.pick({
  attendeeName: true,
  event: true,
  roomType: true,
  roomOptionName: true,
  totalCents: true,
  outstandingCents: true
});
export type ClaimPreview = z.infer<typeof claimPreviewSchema>;

export const claimRequestSchema = claimPreviewRequestSchema.extend(acceptedConditionsField);
export type ClaimRequest = z.infer<typeof claimRequestSchema>;
