import type { Connection } from "@rueda/shared/schemas/attendees";

/** From the signed-in user's side. `declined` means that the other attendee declined the user's request. */
export type Relationship = "none" | "incoming" | "outgoing" | "connected" | "declined";

export function getRelationship(connection: Connection | null | undefined, userId: string): Relationship {
  if (!connection) return "none";
  const isSender = connection.fromUserId === userId;
  switch (connection.state) {
    case "accepted":
      return "connected";
    case "requested":
      return isSender ? "outgoing" : "incoming";
    case "declined":
      return isSender ? "declined" : "none";
  }
}
