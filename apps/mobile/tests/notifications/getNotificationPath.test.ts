import { getNotificationPath } from "../../src/hooks/notifications/getNotificationPath";

test.each([
  [{ kind: "reminder", bookingId: "b" }, "/bookings/b"],
  [{ kind: "reminder" }, "/inbox"],
  [{ kind: "reminder", bookingId: "b", recipientRole: "staff" }, "/manage/bookings/b"],
  [{ kind: "reminder", recipientRole: "staff" }, "/manage/events/e/bookings"],
  [{ kind: "reminder", recipientRole: "collaborator" }, "/events/e/my-dancers"],
  [{ kind: "booking_claimed", bookingId: "b" }, "/bookings/b/receipts"],
  [{ kind: "announcement", bookingId: "b" }, "/inbox"],
  [{ kind: "waitlist_offer" }, "/events/e"],
  [{ kind: "transfer_offered", bookingId: "b" }, "/bookings"],
  [{ kind: "connection_request" }, "/events/e/people"],
  [{ kind: "programme_changed" }, "/events/e/programme"],
  [{ kind: "sales_opened" }, "/events/e"],
  [{ kind: "cancellation_requested", bookingId: "b", recipientRole: "staff" }, "/manage/bookings/b"],
  [{ kind: "transfer_approval_requested", recipientRole: "staff" }, "/manage/events/e/transfers"],
  [{ kind: "chat_message", channel: "event:e" }, "/events/e/chat?tab=event"],
  [{ kind: "chat_message", channel: "admin:e:self" }, "/events/e/chat?tab=admin"],
  [{ kind: "chat_message", channel: "admin:e:other" }, "/manage/events/e/chats/other"]
])("%j opens %s", (target, expectedPath) => {
  expect(getNotificationPath({ eventId: "e", ...target }, "self")).toBe(expectedPath);
});
