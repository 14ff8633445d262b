export { expireBookingsJob } from "./application/expireBookings.ts";
export { registerBookingWorkflowRoutes } from "./http/bookingWorkflowRoutes.ts";
export { registerBookingChangeRoutes } from "./http/bookingChangeRoutes.ts";
