export { registerAppErrorRoutes } from "./http/appErrorRoutes.ts";
