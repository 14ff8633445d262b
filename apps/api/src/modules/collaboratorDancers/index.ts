export { registerCollaboratorDancerRoutes } from "./http/collaboratorDancerRoutes.ts";
