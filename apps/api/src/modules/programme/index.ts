export { moveProgrammeSessions } from "./application/moveProgrammeSessions.ts";
export { registerProgrammeRoutes } from "./http/programmeRoutes.ts";
export { deleteUserFavourites } from "./infrastructure/favouriteRepository.ts";
export { countProgrammeSessions, listSessions } from "./infrastructure/sessionRepository.ts";
