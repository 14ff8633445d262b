export { releaseRoomAssignment } from "./application/assignRooms.ts";
export { registerRoomAssignmentRoutes } from "./http/roomAssignmentRoutes.ts";
export { listRoomGuests } from "./infrastructure/roomGuestViews.ts";
