export { announceOpenSalesJob } from "./application/announceOpenSales.ts";
export { registerAnnouncementRoutes } from "./http/announcementRoutes.ts";
