export { canViewChatPhoto } from "./application/channelAccess.ts";
export { deleteUserChatData } from "./application/deleteMessages.ts";
export { SEND_LIMIT } from "./application/sendMessage.ts";
export { registerChatFrames } from "./realtime/chatFrames.ts";
export { registerChatRoutes } from "./http/chatRoutes.ts";
export { registerModerationRoutes } from "./http/moderationRoutes.ts";
export { adminChats, channelCounters, messages, readCursors } from "./infrastructure/tables.ts";
