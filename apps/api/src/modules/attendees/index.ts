export { registerAttendeeRoutes } from "./http/attendeeRoutes.ts";
export { registerBlockRoutes } from "./http/blockRoutes.ts";
export { deleteUserBlocks, listBlockedUsers } from "./infrastructure/blockRepository.ts";
export { deleteUserConnections, listConnectedUserIds } from "./infrastructure/connectionRepository.ts";
export { blocks, connections } from "./infrastructure/tables.ts";
