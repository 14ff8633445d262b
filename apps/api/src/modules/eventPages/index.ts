export { registerAppLinkRoutes } from "./http/appLinkRoutes.ts";
export { registerEventPageRoutes } from "./http/eventPageRoutes.ts";
