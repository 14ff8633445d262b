export { deliverPushJob } from "./application/deliverPush.ts";
export {
  EMAIL_JOB_NAME,
  enqueueAnnouncementEmails,
  enqueueConfirmationEmails,
  enqueueReceiptEmails,
  type EmailRequest
} from "./application/enqueueEmails.ts";
export { notifyStaff } from "./application/notifyStaff.ts";
export { notifyUsers, pushToUsers, type NotificationRequest } from "./application/notifyUsers.ts";
export { sendBookingNotice } from "./application/sendBookingNotice.ts";
export type { BookingNotice, NoticeBooking } from "./domain/bookingNotice.ts";
export {
  formatDayAndMonth,
  formatEuros,
  formatEventDays,
  type NotificationTemplates,
  type NotificationText
} from "./domain/notificationText.ts";
export { registerNotificationRoutes } from "./http/notificationRoutes.ts";
export { createGorushPushSender } from "./infrastructure/gorushPushSender.ts";
export { deleteUserNotifications, hasReceivedAnnouncement } from "./infrastructure/notificationRepository.ts";
export { createSmtpMailer } from "./infrastructure/smtpMailer.ts";
