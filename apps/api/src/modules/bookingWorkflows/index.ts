export { addExtrasToBooking } from "./application/addExtras.ts";
export { bookAttendees } from "./application/bookAttendees.ts";
export { saveCancellationRequest } from "./application/cancellation.ts";
export { closeBooking } from "./application/closeBooking.ts";
export { expireBookingsJob } from "./application/expireBookings.ts";
export { recordAddition } from "./application/recordAddition.ts";
export { registerBookingWorkflowRoutes } from "./http/bookingWorkflowRoutes.ts";
export { registerBookingChangeRoutes } from "./http/bookingChangeRoutes.ts";
