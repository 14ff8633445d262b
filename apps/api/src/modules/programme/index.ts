export { registerProgrammeRoutes } from "./http/programmeRoutes.ts";
