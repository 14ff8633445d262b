import { users } from "../../accounts/index.ts";
import { messages, reportCopies } from "../../chat/index.ts";
import { events } from "../../events/index.ts";

/** Every column that refers to a photo. A test compares this list with the database's columns. */
export const photoUrlColumns = [
  users.photoUrl,
  events.coverPhotoUrl,
  messages.photoUrl,
  reportCopies.photoUrl
];
