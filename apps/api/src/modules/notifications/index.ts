export { deliverEmailJob } from "./application/deliverEmail.ts";
export { deliverPushJob } from "./application/deliverPush.ts";
export { notifyUsers, pushToUsers, type NotificationRequest } from "./application/notifyUsers.ts";
export {
  formatDayAndMonth,
  formatEuros,
  type NotificationTemplates,
  type NotificationText
} from "./domain/notificationText.ts";
export { registerNotificationRoutes } from "./http/notificationRoutes.ts";
export { createGorushPushSender } from "./infrastructure/gorushPushSender.ts";
export { deleteUserNotifications, hasReceivedAnnouncement } from "./infrastructure/notificationRepository.ts";
export { createSmtpMailer } from "./infrastructure/smtpMailer.ts";
