export { registerDataExportRoutes } from "./http/dataExportRoutes.ts";
