export { registerBoardingRoutes } from "./http/boardingRoutes.ts";
export { listEventPassengers } from "./infrastructure/passengerRepository.ts";
