export { buildProgrammeDays } from "./domain/buildProgrammeDays.ts";
export { registerBookingLinkRoutes } from "./http/bookingLinkRoutes.ts";
export { registerBookingPageRoutes } from "./http/bookingPageRoutes.ts";
