export { requireConfiguredMethod } from "./application/requireConfiguredMethod.ts";
export { registerOrganiserRoutes } from "./http/organiserRoutes.ts";
export { getOrganiserSettings } from "./infrastructure/settingsRepository.ts";
export { organiserSettings } from "./infrastructure/tables.ts";
