export { canViewChatPhoto } from "./application/channelAccess.ts";
export { deleteUserChatData } from "./application/deleteMessages.ts";
export { deleteExpiredReportCopiesJob } from "./application/resolveReports.ts";
export { SEND_LIMIT } from "./domain/sendLimit.ts";
export { registerChatFrames } from "./realtime/chatFrames.ts";
export { registerChatRoutes } from "./http/chatRoutes.ts";
export { registerModerationRoutes } from "./http/moderationRoutes.ts";
export { messages, reportCopies } from "./infrastructure/tables.ts";
