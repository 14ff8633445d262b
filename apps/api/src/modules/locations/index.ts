export { eraseExpiredLocationsJob } from "./application/eraseExpiredLocations.ts";
export { registerLocationRoutes } from "./http/locationRoutes.ts";
export { deleteLocationShare, deleteUserLocationShares } from "./infrastructure/locationShareRepository.ts";
export { locationShares } from "./infrastructure/tables.ts";
