import { z } from "zod";

/** The kinds of data whose changes the server reports. They are also the tags of the app's cache. */
export const resourceTags = [
  "Announcement",
  "Attendee",
  "BankCredit",
  "Block",
  "Boarding",
  "Booking",
  "BusRoutes",
  "CashHandover",
  "Chat",
  "Connection",
  "Crew",
  "DiscountCode",
  "DoorActivity",
  "Event",
  "Favourite",
  "LocationShares",
  "Notification",
  "Organiser",
  "Passenger",
  "Profile",
  "Programme",
  "Receipt",
  "RoomAssignment",
  "StaffChat",
  "Transfer",
  "User",
  "VenuePoints",
  "Waitlist"
] as const;
export type ResourceTag = (typeof resourceTags)[number];

/** A write that sends a cursor in this header gets the next cursor in the same header of its response. */
export const CHANGE_CURSOR_HEADER = "change-cursor";
/** Accompanies that cursor with the changed tags, separated by commas. */
export const CHANGED_TAGS_HEADER = "changed-tags";

export const changesQuerySchema = z.object({ cursor: z.string().optional() });

const tagListSchema = z.array(z.enum(resourceTags));

export const changesSchema = z.object({
  tags: tagListSchema,
  cursor: z.string(),
  /** Accompanies a first cursor: the personal resources of which the user has no record. */
  emptyTags: tagListSchema.optional()
});
export type Changes = z.infer<typeof changesSchema>;

/** Answered with `changes`, and later with one `changes_available` when there are more. */
export const readChangesFrameSchema = changesQuerySchema.extend({ type: z.literal("read_changes") });

export type ChangesClientFrame = z.infer<typeof readChangesFrameSchema>;
export type ChangesServerFrame = ({ type: "changes" } & Changes) | { type: "changes_available" };
