export { registerBookingImportRoutes } from "./http/bookingImportRoutes.ts";
