export { saveDanceRole } from "./application/changeDanceRole.ts";
export { requireRoleBalance } from "./application/requireRoleBalance.ts";
export { registerDanceRoleRoutes } from "./http/danceRoleRoutes.ts";
