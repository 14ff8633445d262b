export { closeCancelledEventBookingsJob } from "./application/cancelEvent.ts";
export { getEvent } from "./application/loadEventDetail.ts";
export { registerEventWorkflowRoutes } from "./http/eventWorkflowRoutes.ts";
export { registerInventoryChangeRoutes } from "./http/inventoryChangeRoutes.ts";
