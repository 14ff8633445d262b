import { getNotificationPath } from "../../src/hooks/notifications/getNotificationPath";

test.each([
  [{ kind: "reminder", bookingId: "b" }, "/bookings/b"],
  [{ kind: "reminder" }, "/inbox"],
  [{ kind: "announcement", bookingId: "b" }, "/inbox"],
  [{ kind: "waitlist_offer" }, "/events/e"],
  [{ kind: "transfer_offered", bookingId: "b" }, "/bookings"],
  [{ kind: "connection_request" }, "/events/e/hub/people"],
  [{ kind: "chat_message", channel: "event:e" }, "/events/e/chat?tab=event"],
  [{ kind: "chat_message", channel: "admin:e:self" }, "/events/e/chat?tab=admin"],
  [{ kind: "chat_message", channel: "admin:e:other" }, "/manage/events/e/chats/other"]
])("%j opens %s", (target, expectedPath) => {
  expect(getNotificationPath({ eventId: "e", ...target }, "self")).toBe(expectedPath);
});
