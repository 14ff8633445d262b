import type { User } from "@rueda/shared/schemas/accounts";

/** The input of a use case in which `user` checks in the guests of one event. */
export interface DoorInput {
  user: User;
  eventId: string;
}
