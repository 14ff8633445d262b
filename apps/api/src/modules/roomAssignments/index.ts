export { releaseRoomAssignment } from "./application/changeAssignments.ts";
export { insertRoommateGroups, requireBedsForOccupants } from "./application/roomOccupancy.ts";
export { registerBulkRoomRoutes } from "./http/bulkRoomRoutes.ts";
export { registerRoomAssignmentRoutes } from "./http/roomAssignmentRoutes.ts";
export { listRoomGuests } from "./infrastructure/roomGuestViews.ts";
export { roomAssignments } from "./infrastructure/tables.ts";
