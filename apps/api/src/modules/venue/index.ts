export { registerVenueRoutes } from "./http/venueRoutes.ts";
