import { resourceTags } from "@rueda/shared/schemas/changes";

import {
  isConfirmed,
  participants,
  selectCrew,
  selectRelated,
  selectUser,
  selectUsers,
  selectWhen,
  staff
} from "../audiences.ts";
import { watchColumns, type ChangeRule } from "./changeRule.ts";
import { passengerReaders, selectPeers, senderAndRecipient, user, userBookings } from "./relatedAudiences.ts";

const publicProfile = watchColumns("name", "city", "photo_url", "listed", "deleted_at");

export const accountRules: Record<string, ChangeRule[]> = {
  users: [
    { tags: ["Profile", "User"], audiences: [selectUser("id")], ignoresInserts: true },
    { tags: ["User"], audiences: [staff] },
    {
      tags: resourceTags,
      audiences: [selectUser("id")],
      watchedValue: watchColumns("role"),
      ignoresInserts: true
    },
    {
      tags: ["Attendee"],
      audiences: [
        selectWhen(
          (row) => `${row}.listed`,
          selectRelated(userBookings, selectWhen(isConfirmed, participants))
        )
      ],
      watchedValue: publicProfile,
      ignoresInserts: true
    },
    {
      tags: ["Connection"],
      audiences: [selectPeers("id")],
      watchedValue: publicProfile,
      ignoresInserts: true
    },
    {
      tags: ["Booking"],
      audiences: [
        selectRelated(userBookings, user, selectCrew("cash"), staff),
        selectRelated(
          { table: "event_duties", relatedColumn: "user_id", column: "id" },
          selectUsers(
            (duty) => `
              select user_id from bookings
              where event_id = ${duty}.event_id and collaborator_id = ${duty}.user_id`
          )
        )
      ],
      watchedValue: watchColumns("name", "phone", "city", "deleted_at"),
      ignoresInserts: true
    },
    {
      tags: ["Passenger"],
      audiences: [selectRelated(userBookings, ...passengerReaders)],
      watchedValue: watchColumns("name", "phone"),
      ignoresInserts: true
    }
  ],
  blocks: [
    { tags: ["Block"], audiences: [selectUser("blocker_id")] },
    // The blocked user gets the tags of an attendee who has left, which do not disclose the block.
    { tags: ["Attendee", "Connection"], audiences: [selectUser("blocked_id")] }
  ],
  connections: [{ tags: ["Connection"], audiences: senderAndRecipient }],
  notifications: [{ tags: ["Notification"], audiences: [user] }]
};
