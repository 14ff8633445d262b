export { registerReportRoutes } from "./http/reportRoutes.ts";
