export { releaseRoomAssignment } from "./application/changeAssignment.ts";
export { registerRoomAssignmentRoutes } from "./http/roomAssignmentRoutes.ts";
export { insertRoommateGroups } from "./infrastructure/assignmentRepository.ts";
export { listRoomGuests } from "./infrastructure/roomGuestViews.ts";
export { roomAssignments } from "./infrastructure/tables.ts";
