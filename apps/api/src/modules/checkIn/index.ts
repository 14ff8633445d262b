export { registerCheckInRoutes } from "./http/checkInRoutes.ts";
