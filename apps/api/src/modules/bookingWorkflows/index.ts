export { expireBookingsJob } from "./application/expireBookings.ts";
export { registerBookingWorkflowRoutes } from "./http/bookingWorkflowRoutes.ts";
