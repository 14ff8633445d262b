export { closeCancelledEventBookingsJob } from "./application/cancelEvent.ts";
export { registerEventWorkflowRoutes } from "./http/eventWorkflowRoutes.ts";
