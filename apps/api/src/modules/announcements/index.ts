export { registerAnnouncementRoutes } from "./http/announcementRoutes.ts";
export { requireAnnouncement } from "./infrastructure/announcementRepository.ts";
